import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../src/components/ui/Button';
import { QueryScreen } from '../../../../src/components/ui/QueryScreen';
import { useConfirmedMutation } from '../../../../src/components/ui/useConfirmedMutation';
import { useDeleteFacility, useFacility } from '../../../../src/features/facilities/api';
import { FacilityForm } from '../../../../src/features/facilities/components/FacilityForm';
import { useHasRole } from '../../../../src/features/members/api';

export default function EditFacilityScreen() {
  const { t } = useTranslation();
  const { facilityId } = useLocalSearchParams();
  const facilityQuery = useFacility(facilityId);
  const isAdministrator = useHasRole('admin');
  const confirmDeletion = useConfirmedMutation(
    useDeleteFacility(facilityId),
    'facilities.deletion',
    () => router.dismissTo('/facilities'),
  );
  // A copy from the list has no committee, which saving would erase.
  const data = facilityQuery.data?.committee && facilityQuery.data;
  return (
    <QueryScreen
      overline={facilityQuery.data?.name}
      title={t('facilities.edit')}
      query={{ ...facilityQuery, data }}
    >
      {(facility) => (
        <FacilityForm facility={facility}>
          {isAdministrator && (
            <Button
              requiresNetwork
              tone="error"
              className="mt-4"
              label={t('facilities.delete')}
              onPress={() => confirmDeletion({ name: facility.name })}
            />
          )}
        </FacilityForm>
      )}
    </QueryScreen>
  );
}
