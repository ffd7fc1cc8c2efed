import { router } from 'expo-router';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { Card, Section } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/Chip';
import { IconCircle } from '../../../components/ui/Icon';
import { LinkedText } from '../../../components/ui/LinkedText';
import { RowText } from '../../../components/ui/ListRow';
import { Tag } from '../../../components/ui/Tag';
import { joinDetails } from '../../../lib/text';
import { formatCity } from '../../gazetteer/places';
import { openMember } from '../../members/components/MemberRow';

export function openProfessionalEditor() {
  router.push('/professionals/edit');
}

function OfferTags({ offers }) {
  const { t } = useTranslation();
  if (offers.length === 0) return null;
  return (
    <ChipGroup>
      {offers.map((offer) => (
        <Tag key={offer} label={t(`professionals.offers.${offer}`)} />
      ))}
    </ChipGroup>
  );
}

export const ProfessionalCard = memo(function ProfessionalCard({ professional }) {
  const { member, title, organisation, offers } = professional;
  return (
    <Card onPress={() => openMember(member.id)}>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={member.name} photoUrl={member.photoUrl} />
        <RowText
          title={title}
          subtitle={[member.name, joinDetails(organisation, formatCity(professional))]}
        />
      </View>
      <OfferTags offers={offers} />
    </Card>
  );
});

export function WorkSection({ professional }) {
  const { t } = useTranslation();
  if (!professional) return null;
  const { category, title, organisation, description, offers } = professional;
  return (
    <Section title={t('professionals.work')}>
      <Card>
        <View className="flex-row items-center gap-3.5">
          <IconCircle icon={BriefcaseIcon} />
          <RowText
            title={title}
            subtitle={[
              organisation,
              joinDetails(t(`professionals.categories.${category}`), formatCity(professional)),
            ]}
          />
        </View>
        {Boolean(description) && <LinkedText>{description}</LinkedText>}
        <OfferTags offers={offers} />
      </Card>
    </Section>
  );
}
