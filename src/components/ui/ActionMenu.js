import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { Menu } from 'react-native-paper';

import { useHardwareBack } from '../../lib/navigation';
import { useDisclosure } from '../../lib/useDisclosure';
import tokens from '../../theme/tokens.json';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Each action is `{label, icon, isDestructive, onPress}`; falsy entries are skipped. */
export function ActionMenu({ actions }) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  // Paper's own handler lets the press also leave the screen.
  useHardwareBack(menu.isOpen, menu.close);
  const anchor = (
    <IconButton label={t('common.moreActions')} icon={EllipsisIcon} onPress={menu.open} />
  );
  // A closed Menu runs its hide animation on mount, whose end would close a menu opened meanwhile.
  if (!menu.isOpen) return anchor;
  return (
    <Menu
      visible
      onDismiss={menu.close}
      anchorPosition="bottom"
      // In edge-to-edge mode, the anchor's position already includes the status bar.
      statusBarHeight={0}
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={{ borderRadius: tokens.radius.field }}
      anchor={anchor}
    >
      {actions.filter(Boolean).map(({ label, icon, isDestructive, onPress }) => (
        <Touchable
          key={label}
          requiresNetwork
          role="menuitem"
          className="min-h-control flex-row items-center gap-3 px-4"
          onPress={() => {
            menu.close();
            onPress();
          }}
        >
          <Icon icon={icon} color={isDestructive ? 'error' : 'textPrimary'} />
          <AppText color={isDestructive ? 'error' : 'textPrimary'}>{label}</AppText>
        </Touchable>
      ))}
    </Menu>
  );
}
