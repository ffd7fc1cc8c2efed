import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../lib/navigation';
import tokens from '../../theme/tokens.json';
import { useColors } from '../../theme/useColors';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { StickyFooter } from './Screen';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const TOP_MARGIN = 24;

function Backdrop(backdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

/**
 * A bottom sheet that is open while mounted. A sheet with a text input sets `isFullHeight` and has
 * the input first, where the keyboard cannot cover it. A `footer` also needs `isFullHeight`.
 */
export function ModalSheet({
  title,
  action,
  isFullHeight = false,
  isContentDraggable = true,
  footer,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const sheetRef = useRef(null);
  const isMountedRef = useRef(false);
  const { pageMargin, gap } = tokens.size;
  useHardwareBack(true, onClose);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    sheetRef.current.present();
    return () => {
      isMountedRef.current = false;
      Keyboard.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The library also reports the dismissal that follows unmounting.
      onDismiss={() => isMountedRef.current && onClose()}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      // By default, iOS merges the whole sheet into one accessibility element.
      accessible={false}
      topInset={insets.top + TOP_MARGIN}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.background, borderRadius: tokens.radius.card }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View
          aria-modal
          style={{
            gap,
            paddingHorizontal: pageMargin,
            paddingBottom: Math.max(insets.bottom, keyboardHeight) + pageMargin,
          }}
        >
          <View className="flex-row items-center gap-3">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            {action}
            <IconButton label={t('common.close')} icon={XIcon} size={44} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && <StickyFooter>{footer}</StickyFooter>}
    </BottomSheetModal>
  );
}
