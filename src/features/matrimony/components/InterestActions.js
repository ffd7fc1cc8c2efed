import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { useConfirmedMutation } from '../../../components/ui/useConfirmedMutation';
import { joinDetails } from '../../../lib/text';
import { openConversation, useChatConsent } from '../../chat/api';
import { useAnswerInterest, useSendInterest } from '../api';
import { getCreateProfileAction } from './OwnProfileList';

/** The next steps for `interest`, by its direction and status. */
export function InterestActions({ interest }) {
  const { t } = useTranslation();
  const requestChatConsent = useChatConsent();
  const answerInterest = useAnswerInterest(interest.id);
  const confirmDecline = useConfirmedMutation(answerInterest, 'matrimony.declining');

  if (interest.status === 'accepted') {
    return (
      <Button
        icon={MessageCircleIcon}
        label={t('chat.message')}
        onPress={() => openConversation(interest.conversationId)}
      />
    );
  }
  if (interest.status !== 'sent') return null;
  if (interest.direction === 'sent') {
    return (
      <Button
        requiresNetwork
        tone="muted"
        label={t('matrimony.withdraw')}
        isLoading={answerInterest.isPending}
        onPress={() => answerInterest.mutate('withdrawn')}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        requiresNetwork
        tone="muted"
        label={t('common.decline')}
        onPress={() => confirmDecline({ variables: 'declined', name: interest.otherProfile.name })}
      />
      <Button
        requiresNetwork
        label={t('common.accept')}
        isLoading={answerInterest.isPending}
        onPress={async () => (await requestChatConsent()) && answerInterest.mutate('accepted')}
      />
    </ButtonRow>
  );
}

/** The footer of Match Detail. */
export function InterestFooter({ profileId, ownProfile, interests }) {
  const { t } = useTranslation();
  const requestChatConsent = useChatConsent();
  const sendInterest = useSendInterest();
  if (!ownProfile)
    return <Button {...getCreateProfileAction()} label={t('matrimony.createToSend')} />;

  const interest = interests.find(({ fromProfile, toProfile }) =>
    [fromProfile, toProfile].includes(ownProfile.id),
  );
  const canSend = !interest || interest.status === 'declined';
  return (
    <>
      <AppText variant="label" className="text-center">
        {joinDetails(
          t('matrimony.forName', { name: ownProfile.name }),
          interest && t(`matrimony.statuses.${interest.status}`),
        )}
      </AppText>
      {canSend ? (
        <Button
          requiresNetwork
          icon={HeartHandshakeIcon}
          label={t('matrimony.sendInterest')}
          isLoading={sendInterest.isPending}
          onPress={async () =>
            (await requestChatConsent()) &&
            sendInterest.mutate({ fromProfile: ownProfile.id, toProfile: profileId })
          }
        />
      ) : (
        <InterestActions interest={interest} />
      )}
    </>
  );
}
