import InfoIcon from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { useTone } from '../../theme/tones';
import { AppText } from './AppText';
import { TextButton } from './Button';
import { Icon } from './Icon';

/** An inline explanation. `action` holds the props of an optional text button. */
export function Notice({ icon = InfoIcon, tone = 'accentMuted', message, action }) {
  const { backgroundColor, foreground } = useTone(tone);
  return (
    <View className="flex-row gap-2.5 rounded-[20px] px-4 py-3" style={{ backgroundColor }}>
      <Icon icon={icon} color={foreground} />
      <View className="flex-1">
        <AppText
          variant="label"
          weight={action ? 'regular' : 'semibold'}
          color={action ? 'textPrimary' : foreground}
        >
          {message}
        </AppText>
        {action && <TextButton color={foreground} className="-mb-2" {...action} />}
      </View>
    </View>
  );
}

export function IconLine({ icon, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {icon && <Icon icon={icon} color="textSecondary" size={16} />}
      <AppText variant="secondary" className="flex-1">
        {children}
      </AppText>
    </View>
  );
}

/** Secondary text between cards. */
export function Hint(lineProps) {
  return (
    <View className="px-1">
      <IconLine {...lineProps} />
    </View>
  );
}
