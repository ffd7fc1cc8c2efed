import { useLocalSearchParams } from 'expo-router';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { SubmitButton } from '../../../../src/components/form/SubmitButton';
import { useEditorForm } from '../../../../src/components/form/useEditorForm';
import { Section } from '../../../../src/components/ui/Card';
import { ListRow, OptionRow, RowGroup, SwitchRow } from '../../../../src/components/ui/ListRow';
import { NextPageButton } from '../../../../src/components/ui/NextPageButton';
import { QueryBoundary } from '../../../../src/components/ui/QueryBoundary';
import { QueryScreen } from '../../../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../../../src/components/ui/Screen';
import { SearchField } from '../../../../src/components/ui/SearchField';
import { ListSkeleton } from '../../../../src/components/ui/Skeleton';
import { useFacilities } from '../../../../src/features/facilities/api';
import { formatPlace } from '../../../../src/features/gazetteer/places';
import { useMemberProfile, useUpdateMember } from '../../../../src/features/moderation/api';
import { toggleItem } from '../../../../src/lib/arrays';
import { useSearchText } from '../../../../src/lib/useSearchText';

const rolesSchema = z
  .object({ roles: z.array(z.string()), repFacilityIds: z.array(z.string()) })
  .transform(({ roles, repFacilityIds }) => ({
    roles,
    repFacilityIds: roles.includes('rep') ? repFacilityIds : [],
  }));

function FacilityChoices({ control }) {
  const { t } = useTranslation();
  const search = useSearchText();
  const facilities = useFacilities({ q: search.query });
  const {
    field: { value: facilityIds, onChange },
  } = useController({ control, name: 'repFacilityIds' });
  return (
    <Section title={t('roles.assignedCount', { count: facilityIds.length })}>
      <SearchField search={search} placeholder={t('directory.searchPlaceholder')} />
      <QueryBoundary query={facilities} skeleton={<ListSkeleton rowCount={3} />} className="">
        {(items) => (
          <RowGroup isInset={false}>
            {items.length === 0 && <ListRow title={t('states.noResultsTitle')} />}
            {items.map((facility) => (
              <OptionRow
                key={facility.id}
                role="checkbox"
                title={facility.name}
                subtitle={formatPlace(facility)}
                isSelected={facilityIds.includes(facility.id)}
                onPress={() => onChange(toggleItem(facilityIds, facility.id))}
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      <NextPageButton query={facilities} />
    </Section>
  );
}

function RolesForm({ profile: { id, roles: initialRoles, repFacilityIds } }) {
  const { t } = useTranslation();
  const form = useEditorForm({
    draftName: `roles:${id}`,
    schema: rolesSchema,
    defaultValues: { roles: initialRoles, repFacilityIds },
    onSubmit: useUpdateMember(id).mutateAsync,
  });
  const {
    field: { value: roles, onChange },
  } = useController({ control: form.control, name: 'roles' });
  const getSwitchProps = (role) => ({
    title: t(`roles.${role}`),
    subtitle: t(`roles.hints.${role}`),
    isOn: roles.includes(role),
    onChange: () => onChange(toggleItem(roles, role)),
  });
  return (
    <ScrollContent footer={<SubmitButton form={form} />}>
      <RowGroup>
        <SwitchRow icon={ShieldCheckIcon} {...getSwitchProps('admin')} />
        <SwitchRow icon={LandmarkIcon} {...getSwitchProps('rep')} />
      </RowGroup>
      {roles.includes('rep') && <FacilityChoices control={form.control} />}
    </ScrollContent>
  );
}

export default function MemberRolesScreen() {
  const { t } = useTranslation();
  const profileQuery = useMemberProfile(useLocalSearchParams().memberId);
  return (
    <QueryScreen overline={profileQuery.data?.name} title={t('roles.title')} query={profileQuery}>
      {(profile) => <RolesForm profile={profile} />}
    </QueryScreen>
  );
}
