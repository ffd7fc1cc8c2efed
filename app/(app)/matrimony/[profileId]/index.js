import { useLocalSearchParams } from 'expo-router';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import Building2Icon from 'lucide-react-native/icons/building-2';
import EyeIcon from 'lucide-react-native/icons/eye';
import FlagIcon from 'lucide-react-native/icons/flag';
import GitBranchIcon from 'lucide-react-native/icons/git-branch';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../../../src/components/ui/ActionMenu';
import { AppText } from '../../../../src/components/ui/AppText';
import { Avatar } from '../../../../src/components/ui/Avatar';
import { Card, Section } from '../../../../src/components/ui/Card';
import { ListRow, RowGroup } from '../../../../src/components/ui/ListRow';
import { Notice } from '../../../../src/components/ui/Notice';
import { hasUsableData, QueryBoundary } from '../../../../src/components/ui/QueryBoundary';
import { Screen, ScrollContent } from '../../../../src/components/ui/Screen';
import { ContentTitle, ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { DetailSkeleton } from '../../../../src/components/ui/Skeleton';
import { formatPlace } from '../../../../src/features/gazetteer/places';
import { formatGotra } from '../../../../src/features/gotras/gotraNames';
import {
  useInterests,
  useMatchProfile,
  useOwnMatrimonyProfiles,
} from '../../../../src/features/matrimony/api';
import { InterestFooter } from '../../../../src/features/matrimony/components/InterestActions';
import { formatMatchTitle } from '../../../../src/features/matrimony/components/MatchCard';
import { EditMatrimonyButton } from '../../../../src/features/matrimony/components/OwnProfileList';
import { formatHeight } from '../../../../src/features/matrimony/heights';
import { PhotoGallery } from '../../../../src/features/photos/components/PhotoGallery';
import { openReportForm } from '../../../../src/features/safety/components/SafetyMenu';
import { joinDetails } from '../../../../src/lib/text';

function MatchDetails({ profile }) {
  const { t } = useTranslation();
  return (
    <>
      {profile.photoUrls.length > 0 ? (
        <PhotoGallery photoUrls={profile.photoUrls} aspectRatio={1.1} />
      ) : (
        <Avatar name={profile.name} size={104} />
      )}
      <ContentTitle
        overline={t(`matrimony.managers.${profile.createdFor}`)}
        title={formatMatchTitle(profile)}
      />
      <RowGroup>
        <ListRow
          icon={UserRoundIcon}
          title={joinDetails(t(`genders.${profile.gender}`), formatHeight(profile.heightCm))}
          subtitle={t(`matrimony.maritalStatuses.${profile.maritalStatus}`)}
        />
        <ListRow
          icon={GraduationCapIcon}
          title={profile.education}
          subtitle={t('matrimony.education')}
        />
        <ListRow
          icon={BriefcaseIcon}
          title={profile.profession}
          subtitle={t('matrimony.profession')}
        />
        <ListRow icon={GitBranchIcon} title={formatGotra(profile)} subtitle={t('gotras.gotra')} />
        <ListRow icon={Building2Icon} title={formatPlace(profile)} subtitle={t('profile.city')} />
      </RowGroup>
      {['familyDetails', 'preferences']
        .filter((name) => profile[name])
        .map((name) => (
          <Section key={name} title={t(`matrimony.${name}`)}>
            <Card>
              <AppText>{profile[name]}</AppText>
            </Card>
          </Section>
        ))}
    </>
  );
}

export default function MatchDetailScreen() {
  const { t } = useTranslation();
  const { profileId, fromId } = useLocalSearchParams();
  const profileQuery = useMatchProfile(profileId);
  const { data: ownProfiles } = useOwnMatrimonyProfiles();
  const { data: interests = [] } = useInterests({ otherProfileId: profileId });
  const isOwn = Boolean(profileQuery.data?.userId);
  const interestFooter = ownProfiles && (
    <InterestFooter
      profileId={profileId}
      ownProfile={ownProfiles.find(({ id }) => id === fromId) ?? ownProfiles[0]}
      interests={interests}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader>
          {hasUsableData(profileQuery) && !isOwn && (
            <ActionMenu
              actions={[
                {
                  label: t('safety.report'),
                  icon: FlagIcon,
                  onPress: () => openReportForm('profile', profileId),
                },
              ]}
            />
          )}
        </ScreenHeader>
      }
    >
      <QueryBoundary query={profileQuery} skeleton={<DetailSkeleton hasCover />}>
        {(profile) => (
          <ScrollContent
            footer={isOwn ? <EditMatrimonyButton profile={profile} /> : interestFooter}
          >
            {isOwn && <Notice icon={EyeIcon} message={t('matrimony.previewHint')} />}
            <MatchDetails profile={profile} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
