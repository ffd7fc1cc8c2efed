import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Card, Section } from '../../../components/ui/Card';
import { formatDate } from '../../../lib/dates';
import { formatPhone } from '../../../lib/phoneNumbers';
import { joinDetails } from '../../../lib/text';
import { formatPlace } from '../../gazetteer/places';
import { formatLabelledGotra } from '../../gotras/gotraNames';

export function PrivacyPreview({ profile, privacy }) {
  const { t } = useTranslation();
  const isShown = (fieldName) => privacy[fieldName] === 'everyone';
  const lines = [
    joinDetails(formatLabelledGotra(profile), isShown('city') && formatPlace(profile)),
    isShown('fatherName') && t('directory.father', { name: profile.fatherName }),
    joinDetails(
      isShown('gender') && t(`genders.${profile.gender}`),
      isShown('dob') && formatDate(profile.dob),
    ),
    isShown('phone') && formatPhone(profile.phone),
  ];
  return (
    <Section title={t('privacy.preview')}>
      <Card accessible className="flex-row items-center bg-accentMuted">
        <Avatar
          name={profile.name}
          photoUrl={isShown('photo') ? profile.photoUrl : null}
          tone="inverse"
          size={60}
        />
        <View className="flex-1">
          <AppText variant="heading">{profile.name}</AppText>
          {lines.filter(Boolean).map((line) => (
            <AppText key={line} variant="secondary">
              {line}
            </AppText>
          ))}
        </View>
      </Card>
    </Section>
  );
}
