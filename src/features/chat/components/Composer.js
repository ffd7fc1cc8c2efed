import ImagePlusIcon from 'lucide-react-native/icons/image-plus';
import SendHorizontalIcon from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import constraints from '../../../api/constraints.json';
import { useStoredState } from '../../../api/useStoredState';
import { FieldError } from '../../../components/form/FieldContainer';
import { AppTextInput } from '../../../components/ui/AppTextInput';
import { IconButton } from '../../../components/ui/Button';
import { usePhotoPicker } from '../../photos/usePhotoPicker';
import { useChatClient } from '../ChatProvider';

const MAX_TEXT_LENGTH = constraints.fields.OutgoingMessage.text.maxLength;
const MAX_PHOTO_COUNT = 5;

export function Composer({ conversationId }) {
  const { t } = useTranslation();
  const { outbox } = useChatClient();
  const [draft, setDraft] = useStoredState(`messageDraft:${conversationId}`, '');
  const text = draft.trim();
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const photoPicker = usePhotoPicker({
    maxCount: MAX_PHOTO_COUNT,
    // A recovered photo would be sent unseen, possibly to someone it was not taken for.
    recoversPendingPhotos: false,
    async onPick(uris) {
      for (const photoUri of uris) await outbox.addEntry(conversationId, { photoUri });
    },
  });

  function sendText() {
    outbox.addEntry(conversationId, { text });
    setDraft('');
  }

  return (
    <>
      <FieldError message={isTooLong && t('chat.tooLong', { count: MAX_TEXT_LENGTH })} />
      <View className="flex-row items-end gap-2">
        <IconButton
          label={t('chat.sendPhoto')}
          icon={ImagePlusIcon}
          size={48}
          onPress={photoPicker.open}
        />
        <View className="min-h-12 flex-1 flex-row rounded-card bg-surface px-4">
          <AppTextInput
            multiline
            aria-label={t('chat.placeholder')}
            placeholder={t('chat.placeholder')}
            value={draft}
            onChangeText={setDraft}
            className="max-h-32 py-3"
          />
        </View>
        <IconButton
          label={t('chat.send')}
          icon={SendHorizontalIcon}
          tone="accent"
          size={48}
          disabled={text === '' || isTooLong}
          onPress={sendText}
        />
      </View>
      {photoPicker.sheet}
    </>
  );
}
