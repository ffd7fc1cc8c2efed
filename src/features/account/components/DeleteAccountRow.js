import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { useConfirmedMutation } from '../../../components/ui/useConfirmedMutation';
import { useDeleteAccount } from '../api';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedMutation(useDeleteAccount(), 'account.deletion');
  return (
    <ListRow
      requiresNetwork
      icon={Trash2Icon}
      iconTone="error"
      titleColor="error"
      title={t('account.delete')}
      trailing={null}
      onPress={confirmDeletion}
    />
  );
}
