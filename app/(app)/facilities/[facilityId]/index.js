import { router, useLocalSearchParams } from 'expo-router';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../src/components/ui/Button';
import { CoverScreen } from '../../../../src/components/ui/CoverScreen';
import { LinkedText } from '../../../../src/components/ui/LinkedText';
import { Hint } from '../../../../src/components/ui/Notice';
import { hasUsableData, QueryFallback } from '../../../../src/components/ui/QueryBoundary';
import { ScrollScreen } from '../../../../src/components/ui/Screen';
import { ContentTitle, ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { DetailSkeleton } from '../../../../src/components/ui/Skeleton';
import {
  useCanEditFacility,
  useFacility,
  useFacilityPosts,
} from '../../../../src/features/facilities/api';
import { FacilityCover } from '../../../../src/features/facilities/components/FacilityCard';
import { FacilityPostSection } from '../../../../src/features/facilities/components/FacilityPostSection';
import {
  AmenityList,
  CommitteeSection,
  FacilityLocation,
} from '../../../../src/features/facilities/components/FacilitySections';
import { formatCity } from '../../../../src/features/gazetteer/places';
import { PhotoGallery } from '../../../../src/features/photos/components/PhotoGallery';
import { formatElapsedTime } from '../../../../src/lib/dates';
import { joinDetails } from '../../../../src/lib/text';

function FacilityDetails({ facility, postQuery }) {
  const { t } = useTranslation();
  const canEdit = useCanEditFacility(facility.id);
  return (
    <CoverScreen
      header={
        <ScreenHeader>
          {canEdit && (
            <IconButton
              requiresNetwork
              label={t('facilities.edit')}
              icon={PencilIcon}
              onPress={() => router.push(`/facilities/${facility.id}/edit`)}
            />
          )}
        </ScreenHeader>
      }
      cover={
        facility.photoUrls.length > 0 ? (
          <PhotoGallery isFullWidth photoUrls={facility.photoUrls} />
        ) : (
          <FacilityCover facility={facility} />
        )
      }
    >
      <ContentTitle
        overline={joinDetails(t(`facilities.types.${facility.type}`), formatCity(facility))}
        title={facility.name}
      />
      {Boolean(facility.description) && <LinkedText>{facility.description}</LinkedText>}
      <AmenityList amenities={facility.amenities} />
      <FacilityLocation facility={facility} />
      <CommitteeSection committee={facility.committee} />
      <FacilityPostSection facilityId={facility.id} query={postQuery} canEdit={canEdit} />
      {facility.updatedAt && (
        <Hint>
          {joinDetails(
            t('facilities.updatedBy', {
              name: facility.updatedByName ?? t('common.formerMember'),
            }),
            formatElapsedTime(facility.updatedAt),
          )}
        </Hint>
      )}
    </CoverScreen>
  );
}

export default function FacilityDetailScreen() {
  const { facilityId } = useLocalSearchParams();
  const facilityQuery = useFacility(facilityId);
  const postQuery = useFacilityPosts(facilityId);
  if (hasUsableData(facilityQuery)) {
    return <FacilityDetails facility={facilityQuery.data} postQuery={postQuery} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <QueryFallback query={facilityQuery} skeleton={<DetailSkeleton hasCover />} />
    </ScrollScreen>
  );
}
