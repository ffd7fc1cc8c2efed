import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { joinDetails } from '../../../lib/text';
import { formatCity } from '../../gazetteer/places';
import { formatGotra } from '../../gotras/gotraNames';

export function openMember(memberId) {
  router.push(`/members/${memberId}`);
}

/** A visible father's name distinguishes namesakes. */
export const MemberRow = memo(function MemberRow({ member, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={member.name} photoUrl={member.photoUrl} />}
      title={member.name}
      subtitle={[
        joinDetails(formatGotra(member), formatCity(member)),
        member.fatherName && t('directory.father', { name: member.fatherName }),
      ]}
      onPress={() => openMember(member.id)}
      {...rowProps}
    />
  );
});

export function renderMemberRow(member) {
  return <MemberRow member={member} />;
}
