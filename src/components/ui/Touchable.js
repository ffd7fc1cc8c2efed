import * as Haptics from 'expo-haptics';
import { Pressable } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { translateError } from '../../api/errors';
import { mergeClassNames } from '../../lib/classNames';
import { showErrorToast } from '../../lib/toasts';

const SELECTION_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/**
 * Base of every control. With `requiresNetwork`, the control is disabled while offline and a press
 * explains why.
 */
export function Touchable({
  role = 'button',
  requiresNetwork,
  className,
  onPress,
  ...pressableProps
}) {
  const isOnline = useIsOnline();
  const isUnavailable = Boolean(requiresNetwork) && !isOnline;

  function handlePress() {
    if (isUnavailable) {
      showErrorToast(translateError({ code: 'offline' }));
      return;
    }
    if (SELECTION_ROLES.includes(role)) Haptics.selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-disabled={isUnavailable}
      className={mergeClassNames('active:opacity-60', isUnavailable && 'opacity-50', className)}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
