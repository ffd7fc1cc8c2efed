import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberPickerScreen } from '../../../../src/features/members/components/MemberPickerScreen';

export default function NewRoleScreen() {
  const { t } = useTranslation();
  return (
    <MemberPickerScreen
      overline={t('admin.title')}
      title={t('roles.add')}
      onSelect={({ id }) => router.replace(`/admin/roles/${id}`)}
    />
  );
}
