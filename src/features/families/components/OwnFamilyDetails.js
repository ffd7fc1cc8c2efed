import { router } from 'expo-router';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../api/SessionProvider';
import { ActionMenu } from '../../../components/ui/ActionMenu';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { useConfirmedMutation } from '../../../components/ui/useConfirmedMutation';
import { useDisclosure } from '../../../lib/useDisclosure';
import { useLeaveFamily, useRemoveFamilyPerson, useUpdateRelation } from '../api';
import { FamilyNameRow, FamilyPersonRow, listRelationOptions } from './FamilySection';

function PersonMenu({ person }) {
  const { t } = useTranslation();
  const relationSheet = useDisclosure();
  const updateRelation = useUpdateRelation(person.id);
  const confirmRemoval = useConfirmedMutation(useRemoveFamilyPerson(person.id), 'families.removal');
  return (
    <>
      <ActionMenu
        actions={[
          { label: t('families.changeRelation'), icon: PencilIcon, onPress: relationSheet.open },
          {
            label: t('families.remove'),
            icon: UserXIcon,
            isDestructive: true,
            onPress: () => confirmRemoval({ name: person.name }),
          },
        ]}
      />
      {relationSheet.isOpen && (
        <OptionSheet
          title={t('families.relationOf', { name: person.name })}
          options={listRelationOptions()}
          value={person.relation}
          onChange={updateRelation.mutate}
          onClose={relationSheet.close}
        />
      )}
    </>
  );
}

export function OwnFamilyDetails({ family }) {
  const { t } = useTranslation();
  const { accountId } = useSession();
  const confirmLeaving = useConfirmedMutation(useLeaveFamily(), 'families.leaving');
  const isHead = family.people.some((person) => person.isHead && person.member?.id === accountId);
  return (
    <>
      <RowGroup>
        <FamilyNameRow
          family={family}
          onPress={isHead ? () => router.push('/family/edit') : undefined}
        />
      </RowGroup>
      <RowGroup>
        {family.people.map((person) => (
          <FamilyPersonRow
            key={person.id}
            person={person}
            family={family}
            action={isHead && !person.isHead && <PersonMenu person={person} />}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {isHead && (
          <ListRow
            requiresNetwork
            icon={UserPlusIcon}
            iconTone="accent"
            title={t('families.invite')}
            subtitle={t('families.inviteHint')}
            onPress={() => router.push('/family/invite')}
          />
        )}
        {isHead && (
          <ListRow
            requiresNetwork
            icon={PlusIcon}
            iconTone="accent"
            title={t('families.addRelative')}
            subtitle={t('families.addRelativeHint')}
            onPress={() => router.push('/family/relative')}
          />
        )}
        <ListRow
          requiresNetwork
          icon={DoorOpenIcon}
          iconTone="error"
          titleColor="error"
          title={t('families.leave')}
          trailing={null}
          onPress={() => confirmLeaving({ name: family.name })}
        />
      </RowGroup>
    </>
  );
}
