import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { getGivenName } from '../../../lib/text';
import { useAnswerFamilyInvitation } from '../api';

export function FamilyInvitationCard({ invitation: { id, familyName, headName, relation } }) {
  const { t } = useTranslation();
  const answerInvitation = useAnswerFamilyInvitation(id);
  return (
    <Card className="bg-accentMuted">
      <View>
        <AppText variant="heading">{familyName}</AppText>
        <AppText>{t('families.invitation', { name: headName })}</AppText>
        <AppText variant="secondary">
          {t(`families.relationsTo.${relation}`, { name: getGivenName(headName) })}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          requiresNetwork
          tone="surface"
          label={t('common.decline')}
          onPress={() => answerInvitation.mutate(false)}
        />
        <Button
          requiresNetwork
          label={t('common.accept')}
          isLoading={answerInvitation.isPending}
          onPress={() => answerInvitation.mutate(true)}
        />
      </ButtonRow>
    </Card>
  );
}
