import PlusIcon from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import tokens from '../../theme/tokens.json';
import { IconButton } from './Button';
import { useBottomPadding } from './Screen';

const BUTTON_SIZE = 56;

/** Extra bottom padding for a list under a floating button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + tokens.size.gap;

export function FloatingButton({ icon = PlusIcon, ...buttonProps }) {
  return (
    <View className="absolute right-4" style={{ bottom: useBottomPadding() }}>
      <IconButton requiresNetwork icon={icon} tone="inverse" size={BUTTON_SIZE} {...buttonProps} />
    </View>
  );
}
