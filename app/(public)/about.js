import Constants from 'expo-constants';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../src/components/ui/Card';
import { LinkedText } from '../../src/components/ui/LinkedText';
import { ListRow, RowGroup } from '../../src/components/ui/ListRow';
import { Logo } from '../../src/components/ui/Logo';
import { ScrollScreen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useAssociation } from '../../src/features/association/api';
import { callPhone } from '../../src/lib/externalApps';
import { formatPhone } from '../../src/lib/phoneNumbers';
import tokens from '../../src/theme/tokens.json';

export default function AboutScreen() {
  const { t } = useTranslation();
  const { name, contactPhone } = useAssociation().data ?? {};
  return (
    <ScrollScreen header={<ScreenHeader title={t('about.title')} />}>
      <RowGroup>
        <ListRow
          leading={<Logo size={tokens.size.avatar} />}
          title={t('common.appName')}
          subtitle={t('about.version', { version: Constants.expoConfig?.version })}
        />
        {name && <ListRow icon={LandmarkIcon} title={name} subtitle={t('about.operator')} />}
        {contactPhone && (
          <ListRow
            icon={PhoneIcon}
            title={formatPhone(contactPhone)}
            subtitle={t('association.callCommittee')}
            onPress={() => callPhone(contactPhone)}
          />
        )}
      </RowGroup>
      <Section title={t('about.credits')}>
        <Card>
          <LinkedText>{t('about.placeCredit')}</LinkedText>
          <LinkedText>{t('about.designCredit')}</LinkedText>
        </Card>
      </Section>
    </ScrollScreen>
  );
}
