import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { useStoredState } from '../../../src/api/useStoredState';
import { IconButton } from '../../../src/components/ui/Button';
import { ChipScroller, ChoiceChips, translateOptions } from '../../../src/components/ui/Chip';
import { OptionSheet } from '../../../src/components/ui/OptionSheet';
import { QueryBoundary } from '../../../src/components/ui/QueryBoundary';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { ListSkeleton } from '../../../src/components/ui/Skeleton';
import {
  useOwnMatrimonyProfiles,
  usePendingInterestCount,
} from '../../../src/features/matrimony/api';
import { InterestInbox } from '../../../src/features/matrimony/components/InterestInbox';
import { MatchList } from '../../../src/features/matrimony/components/MatchList';
import { OwnProfileList } from '../../../src/features/matrimony/components/OwnProfileList';
import { getGivenName } from '../../../src/lib/text';
import { useDisclosure } from '../../../src/lib/useDisclosure';

const SECTIONS = ['matches', 'interests', 'profiles'];

export default function MatrimonyScreen() {
  const { t } = useTranslation();
  const { section = 'matches' } = useLocalSearchParams();
  const profileQuery = useOwnMatrimonyProfiles();
  const pendingCount = usePendingInterestCount();
  const profileSheet = useDisclosure();
  const [selectedId, setSelectedId] = useStoredState('matrimonyProfileId');
  const profiles = profileQuery.data ?? [];
  const ownProfile = profiles.find(({ id }) => id === selectedId) ?? profiles[0];
  const isSearching = section === 'matches' && ownProfile;
  const options = translateOptions(SECTIONS, 'matrimony.sections').map((option) => ({
    ...option,
    badgeCount: option.value === 'interests' ? pendingCount : 0,
  }));

  function renderSection() {
    if (section === 'interests') return <InterestInbox />;
    if (section === 'profiles') return <OwnProfileList profiles={profiles} />;
    return <MatchList ownProfile={ownProfile} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          overline={
            isSearching
              ? t('matrimony.searchingFor', { name: getGivenName(ownProfile.name) })
              : t('matrimony.tagline')
          }
          title={t('matrimony.title')}
        >
          {isSearching && profiles.length > 1 && (
            <IconButton
              label={t('matrimony.switchProfile')}
              icon={ArrowLeftRightIcon}
              onPress={profileSheet.open}
            />
          )}
        </ScreenHeader>
      }
      toolbar={
        <ChipScroller>
          <ChoiceChips
            options={options}
            value={section}
            onChange={(value) => router.setParams({ section: value })}
          />
        </ChipScroller>
      }
    >
      <QueryBoundary query={profileQuery} skeleton={<ListSkeleton />}>
        {renderSection}
      </QueryBoundary>
      {profileSheet.isOpen && (
        <OptionSheet
          title={t('matrimony.switchProfile')}
          options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={ownProfile?.id}
          onChange={setSelectedId}
          onClose={profileSheet.close}
        />
      )}
    </Screen>
  );
}
