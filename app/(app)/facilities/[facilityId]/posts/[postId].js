import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../../../src/components/ui/QueryScreen';
import { useFacility, useFacilityPost } from '../../../../../src/features/facilities/api';
import { FacilityPostForm } from '../../../../../src/features/facilities/components/FacilityPostForm';

export default function EditFacilityPostScreen() {
  const { t } = useTranslation();
  const { facilityId, postId } = useLocalSearchParams();
  return (
    <QueryScreen
      overline={useFacility(facilityId).data?.name}
      title={t('news.edit')}
      query={useFacilityPost(facilityId, postId)}
    >
      {(post) => <FacilityPostForm facilityId={facilityId} post={post} />}
    </QueryScreen>
  );
}
