import { router } from 'expo-router';
import BanIcon from 'lucide-react-native/icons/ban';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import LockIcon from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../src/components/ui/AppText';
import { ButtonRow } from '../../../src/components/ui/Button';
import { Card, Section } from '../../../src/components/ui/Card';
import { IconCircle } from '../../../src/components/ui/Icon';
import { ListRow, RowGroup } from '../../../src/components/ui/ListRow';
import { ScrollScreen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { AccountSection } from '../../../src/features/account/components/AccountSection';
import { LanguageRow } from '../../../src/features/account/components/LanguageControls';
import { DocumentLinks } from '../../../src/features/association/components/DocumentLinks';
import { usePendingInterestCount } from '../../../src/features/matrimony/api';
import { useHasRole, useOwnProfile } from '../../../src/features/members/api';
import { MemberRow } from '../../../src/features/members/components/MemberRow';
import { AdminPanelCard } from '../../../src/features/moderation/components/AdminPanelCard';
import { PushSwitchRow } from '../../../src/features/notifications/components/PushSwitchRow';
import { mergeClassNames } from '../../../src/lib/classNames';

function ServiceTile({ icon, title, subtitle, isHighlighted, href }) {
  return (
    <Card
      className={mergeClassNames('grow gap-0', isHighlighted && 'bg-accentMuted')}
      onPress={() => router.push(href)}
    >
      <IconCircle icon={icon} tone={isHighlighted ? 'accent' : 'muted'} />
      <AppText weight="semibold" className="mt-3">
        {title}
      </AppText>
      <AppText variant="secondary">{subtitle}</AppText>
    </Card>
  );
}

function ServiceTiles() {
  const { t } = useTranslation();
  const count = usePendingInterestCount();
  return (
    <ButtonRow>
      <ServiceTile
        icon={BriefcaseIcon}
        title={t('professionals.title')}
        subtitle={t('professionals.tagline')}
        href="/professionals"
      />
      <ServiceTile
        icon={HeartHandshakeIcon}
        title={t('matrimony.title')}
        subtitle={t(count ? 'matrimony.newInterestCount' : 'matrimony.tagline', { count })}
        isHighlighted={count > 0}
        href="/matrimony"
      />
    </ButtonRow>
  );
}

export default function MoreScreen() {
  const { t } = useTranslation();
  const { data: profile } = useOwnProfile();
  const isAdministrator = useHasRole('admin');

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          icon={LayoutGridIcon}
          overline={t('account.overline')}
          title={t('tabs.more')}
        />
      }
    >
      <RowGroup>
        {profile && <MemberRow member={profile} subtitle={t('account.profileAndFamily')} />}
      </RowGroup>
      <ServiceTiles />
      {isAdministrator && <AdminPanelCard />}
      <Section title={t('account.settings')}>
        <RowGroup>
          <LanguageRow />
          <PushSwitchRow />
          <ListRow
            icon={LockIcon}
            title={t('privacy.title')}
            onPress={() => router.push('/privacy')}
          />
          <ListRow
            icon={BanIcon}
            title={t('safety.blockedMembers')}
            onPress={() => router.push('/blocked')}
          />
        </RowGroup>
      </Section>
      <AccountSection />
      <DocumentLinks />
    </ScrollScreen>
  );
}
