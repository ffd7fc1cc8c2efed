import { router } from 'expo-router';
import BanIcon from 'lucide-react-native/icons/ban';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../../components/ui/ActionMenu';
import { useConfirmedMutation } from '../../../components/ui/useConfirmedMutation';
import { navigateBack } from '../../../lib/navigation';
import { useBlockMember } from '../api';

/** With `memberId`, the form also offers to block that member. */
export function openReportForm(targetType, targetId, memberId) {
  router.push({
    pathname: '/report',
    params: { targetType, targetId, ...(memberId && { memberId }) },
  });
}

export function SafetyMenu({ member: { id, name } }) {
  const { t } = useTranslation();
  const confirmBlock = useConfirmedMutation(useBlockMember(), 'safety.blocking', navigateBack);
  return (
    <ActionMenu
      actions={[
        {
          label: t('safety.report'),
          icon: FlagIcon,
          onPress: () => openReportForm('user', id, id),
        },
        {
          label: t('safety.block'),
          icon: BanIcon,
          isDestructive: true,
          onPress: () => confirmBlock({ variables: id, name }),
        },
      ]}
    />
  );
}
