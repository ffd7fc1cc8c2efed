import { View } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Card({ className, onPress, ...viewProps }) {
  const classNames = mergeClassNames('gap-3 rounded-card bg-surface p-4', className);
  if (onPress) return <Touchable className={classNames} onPress={onPress} {...viewProps} />;
  return <View className={classNames} {...viewProps} />;
}

export function Section({ title, action, children }) {
  return (
    <View className="gap-2.5 pt-2">
      <View className="flex-row items-center justify-between gap-3 px-1">
        <AppText role="heading" variant="overline" className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
