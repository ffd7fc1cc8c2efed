import { router } from 'expo-router';

import { Tag } from '../../../components/ui/Tag';
import { i18n } from '../../../i18n';
import { formatPhone } from '../../../lib/phoneNumbers';
import { joinDetails } from '../../../lib/text';
import { formatCity } from '../../gazetteer/places';
import { MemberRow } from '../../members/components/MemberRow';

export function renderProfileRow(profile) {
  return (
    <MemberRow
      member={profile}
      subtitle={joinDetails(formatPhone(profile.phone), formatCity(profile))}
      trailing={
        profile.status === 'active' ? undefined : (
          <Tag
            tone={profile.status === 'pending' ? 'accentMuted' : 'error'}
            label={i18n.t(`statuses.${profile.status}`)}
          />
        )
      }
      onPress={() => router.push(`/admin/members/${profile.id}`)}
    />
  );
}
