import Building2Icon from 'lucide-react-native/icons/building-2';
import CakeIcon from 'lucide-react-native/icons/cake';
import GitBranchIcon from 'lucide-react-native/icons/git-branch';
import PhoneIcon from 'lucide-react-native/icons/phone';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { calculateAge } from '../../../lib/birthDates';
import { formatDate } from '../../../lib/dates';
import { formatPhone } from '../../../lib/phoneNumbers';
import { joinDetails } from '../../../lib/text';
import { formatPlace } from '../../gazetteer/places';
import { formatGotra, formatLabelledGotra } from '../../gotras/gotraNames';

function formatMemberSummary(member) {
  return joinDetails(formatLabelledGotra(member), formatPlace(member));
}

export function MemberHeading({ member }) {
  return (
    <View className="items-center gap-0.5">
      <Avatar name={member.name} photoUrl={member.photoUrl} size={104} className="mb-2" />
      <AppText role="heading" variant="title" className="w-full text-center">
        {member.name}
      </AppText>
      <AppText variant="secondary" className="text-center">
        {formatMemberSummary(member)}
      </AppText>
    </View>
  );
}

/** Rows for the fields that are present in `member`. */
export function MemberDetailRows({ member, phoneRowProps }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {member.phone && (
        <ListRow
          icon={PhoneIcon}
          title={formatPhone(member.phone)}
          subtitle={t('profile.phone')}
          {...phoneRowProps}
        />
      )}
      {member.fatherName && (
        <ListRow icon={UsersIcon} title={member.fatherName} subtitle={t('profile.fatherName')} />
      )}
      <ListRow icon={GitBranchIcon} title={formatGotra(member)} subtitle={t('gotras.gotra')} />
      {member.city && (
        <ListRow icon={Building2Icon} title={formatPlace(member)} subtitle={t('profile.city')} />
      )}
      {member.dob && (
        <ListRow
          icon={CakeIcon}
          title={formatDate(member.dob)}
          subtitle={t('profile.age', { count: calculateAge(member.dob) })}
        />
      )}
      {member.gender && (
        <ListRow
          icon={UserRoundIcon}
          title={t(`genders.${member.gender}`)}
          subtitle={t('profile.gender')}
        />
      )}
    </RowGroup>
  );
}
