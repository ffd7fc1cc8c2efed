import { router } from 'expo-router';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { IconLine } from '../../../components/ui/Notice';
import { joinDetails } from '../../../lib/text';
import { formatCity } from '../../gazetteer/places';
import { formatLabelledGotra } from '../../gotras/gotraNames';
import { formatHeight } from '../heights';

/** `fromId` is the own profile on whose behalf an interest would be sent. */
export function openMatch(profileId, fromId = '') {
  router.push(`/matrimony/${profileId}?fromId=${fromId}`);
}

export function formatMatchTitle({ name, age }) {
  return `${name}, ${age}`;
}

export const MatchCard = memo(function MatchCard({ profile, fromId }) {
  return (
    <Card className="flex-row items-center" onPress={() => openMatch(profile.id, fromId)}>
      <Avatar
        name={profile.name}
        photoUrl={profile.photoUrls[0]}
        size={96}
        className="rounded-field"
      />
      <View className="flex-1">
        <AppText variant="heading">{formatMatchTitle(profile)}</AppText>
        <AppText variant="secondary">
          {joinDetails(formatHeight(profile.heightCm), formatLabelledGotra(profile))}
        </AppText>
        <IconLine icon={GraduationCapIcon}>{profile.education}</IconLine>
        <IconLine icon={MapPinIcon}>{formatCity(profile)}</IconLine>
      </View>
    </Card>
  );
});
