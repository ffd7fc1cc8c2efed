import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../src/components/ui/OptionSheet';
import { useInviteToFamily, useOwnFamily } from '../../../src/features/families/api';
import { listRelationOptions } from '../../../src/features/families/components/FamilySection';
import { MemberPickerScreen } from '../../../src/features/members/components/MemberPickerScreen';
import { navigateBack } from '../../../src/lib/navigation';

export default function InviteToFamilyScreen() {
  const { t } = useTranslation();
  const [selectedMember, setSelectedMember] = useState(null);
  const inviteToFamily = useInviteToFamily();
  const people = useOwnFamily().data?.family?.people ?? [];
  return (
    <MemberPickerScreen
      overline={t('families.own')}
      title={t('families.invite')}
      getUnavailableReason={({ id }) =>
        people.some(({ member }) => member?.id === id) && t('families.alreadyListed')
      }
      onSelect={setSelectedMember}
    >
      {selectedMember && (
        <OptionSheet
          title={t('families.relationOf', { name: selectedMember.name })}
          options={listRelationOptions()}
          onChange={(relation) =>
            inviteToFamily.mutate(
              { memberId: selectedMember.id, relation },
              { onSuccess: navigateBack },
            )
          }
          onClose={() => setSelectedMember(null)}
        />
      )}
    </MemberPickerScreen>
  );
}
