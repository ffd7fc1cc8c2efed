import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../../../src/components/ui/FloatingButton';
import { PagedList } from '../../../../src/components/ui/PagedList';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { MemberRow } from '../../../../src/features/members/components/MemberRow';
import { useMemberProfiles } from '../../../../src/features/moderation/api';
import { i18n } from '../../../../src/i18n';
import { joinDetails } from '../../../../src/lib/text';

function renderRoleHolder(profile) {
  const roleNames = joinDetails(
    profile.roles.includes('admin') && i18n.t('roles.admin'),
    profile.roles.includes('rep') &&
      joinDetails(
        i18n.t('roles.rep'),
        i18n.t('facilities.count', { count: profile.repFacilityIds.length }),
      ),
  );
  return (
    <MemberRow
      member={profile}
      subtitle={roleNames}
      onPress={() => router.push(`/admin/roles/${profile.id}`)}
    />
  );
}

export default function RolesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader overline={t('admin.title')} title={t('roles.title')} />}>
      <PagedList
        query={useMemberProfiles({ hasRole: true })}
        renderItem={renderRoleHolder}
        extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingButton label={t('roles.add')} onPress={() => router.push('/admin/roles/new')} />
    </Screen>
  );
}
