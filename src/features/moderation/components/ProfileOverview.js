import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Tag } from '../../../components/ui/Tag';
import { callPhone } from '../../../lib/externalApps';
import { MemberDetailRows } from '../../members/components/MemberDetails';

/** Every detail of `profile`, hidden fields included. Children appear under the name. */
export function ProfileOverview({ profile, subtitle, children }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar name={profile.name} photoUrl={profile.photoUrl} size={72} />
          <View className="flex-1">
            <AppText variant="heading">{profile.name}</AppText>
            <AppText variant="secondary">{subtitle}</AppText>
          </View>
        </View>
        {children}
      </Card>
      <MemberDetailRows
        member={profile}
        phoneRowProps={{
          subtitle: t('admin.verifiedBySms'),
          trailing: <Tag label={t('common.call')} />,
          onPress: () => callPhone(profile.phone),
        }}
      />
    </>
  );
}
