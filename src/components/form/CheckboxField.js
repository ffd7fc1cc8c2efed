import CheckIcon from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { FieldContainer } from './FieldContainer';

export function CheckboxField({ control, name, label }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldContainer ref={ref} error={error}>
      <Card
        role="checkbox"
        aria-checked={value}
        className="flex-row items-center"
        onPress={() => onChange(!value)}
      >
        <View
          className={mergeClassNames(
            'h-7 w-7 items-center justify-center rounded-lg border-2',
            value ? 'border-accent bg-accent' : 'border-border',
          )}
        >
          {value && <Icon icon={CheckIcon} color="onAccent" />}
        </View>
        <AppText className="flex-1">{label}</AppText>
      </Card>
    </FieldContainer>
  );
}
