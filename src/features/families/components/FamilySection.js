import HouseIcon from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { Avatar } from '../../../components/ui/Avatar';
import { Section } from '../../../components/ui/Card';
import { translateOptions } from '../../../components/ui/Chip';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { getGivenName, joinDetails } from '../../../lib/text';
import { openMember } from '../../members/components/MemberRow';

export function listRelationOptions() {
  return translateOptions(constraints.enums.Relation, 'families.relations');
}

export function FamilyPersonRow({ person, family, ...rowProps }) {
  const { t } = useTranslation();
  const { name, member, relation, isHead, isInvited } = person;
  const head = family.people.find((other) => other.isHead);
  const relationText =
    relation && t(`families.relationsTo.${relation}`, { name: getGivenName(head.name) });
  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={member?.photoUrl} />}
      title={name}
      subtitle={joinDetails(
        isHead ? t('families.head') : relationText,
        isInvited && t('families.invited'),
      )}
      onPress={member ? () => openMember(member.id) : undefined}
      {...rowProps}
    />
  );
}

export function FamilySection({ family, memberId }) {
  const { t } = useTranslation();
  if (!family) return null;
  return (
    <Section title={t('profile.family')}>
      <RowGroup>
        <FamilyNameRow family={family} />
        {family.people
          .filter(({ member }) => member?.id !== memberId)
          .map((person) => (
            <FamilyPersonRow key={person.id} person={person} family={family} />
          ))}
      </RowGroup>
    </Section>
  );
}

export function FamilyNameRow({ family: { name, nativePlace }, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={HouseIcon}
      title={name}
      subtitle={nativePlace && `${t('families.nativePlace')}: ${nativePlace}`}
      {...rowProps}
    />
  );
}
