import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ScrollScreen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAssociation } from '../api';

export function DocumentScreen({ documentName }) {
  const { t } = useTranslation();
  const associationName = useAssociation().data?.name;
  const sections = t(`documents.${documentName}.sections`, { returnObjects: true });
  return (
    <ScrollScreen
      header={
        <ScreenHeader overline={associationName} title={t(`documents.${documentName}.title`)} />
      }
    >
      {Object.values(sections).map(({ title, body }) => (
        <Card key={title} className="gap-1">
          <AppText role="heading" weight="bold">
            {title}
          </AppText>
          <AppText>{body}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}
