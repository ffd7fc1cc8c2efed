import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useTone } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Leaves the back button and the title uncovered.
const HEADER_CLEARANCE = 88;

function ToastCard({ icon, tone, message, isVisible }) {
  const { backgroundColor, foreground } = useTone(tone);
  if (!isVisible) return null;
  return (
    <Touchable
      role="alert"
      aria-live="assertive"
      className="w-[92%] flex-row items-center gap-3 rounded-[20px] px-4 py-3.5"
      style={{ backgroundColor }}
      onPress={Toast.hide}
    >
      <Icon icon={icon} color={foreground} />
      <AppText weight="semibold" color={foreground} className="flex-1">
        {message}
      </AppText>
    </Touchable>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1, isVisible }) => (
    <ToastCard icon={CircleCheckIcon} tone="inverse" message={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastCard icon={CircleAlertIcon} tone="error" message={text1} isVisible={isVisible} />
  ),
};

export function ToastOutlet() {
  return <Toast config={TOAST_RENDERERS} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}
