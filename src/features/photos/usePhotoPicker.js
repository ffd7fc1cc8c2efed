import CameraIcon from 'lucide-react-native/icons/camera';
import ImagesIcon from 'lucide-react-native/icons/images';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/AdaptersContext';
import { translateError } from '../../api/errors';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { ModalSheet } from '../../components/ui/ModalSheet';
import { useSettingsPrompt } from '../../components/ui/useSettingsPrompt';
import { showErrorToast } from '../../lib/toasts';
import { useDisclosure } from '../../lib/useDisclosure';

/**
 * Returns `open`, which asks for camera or library, and the `sheet` element to render. `onPick`
 * receives the URIs of compressed photos. With `onRemove`, the sheet also offers removal.
 */
export function usePhotoPicker({ maxCount = 1, recoversPendingPhotos = true, onPick, onRemove }) {
  const { t } = useTranslation();
  const { photos } = useAdapters();
  const disclosure = useDisclosure();
  const promptForSettings = useSettingsPrompt();

  async function deliverPhotos(pendingUris) {
    try {
      const uris = await pendingUris;
      if (uris.length > 0) onPick(uris.slice(0, maxCount));
    } catch {
      showErrorToast(translateError({ code: 'photo_invalid' }));
    }
  }

  async function pickFromSource(source) {
    disclosure.close();
    if (await photos.requestPermission(source))
      await deliverPhotos(photos.pickPhotos(source, maxCount));
    else await promptForSettings('camera');
  }

  function removePhoto() {
    disclosure.close();
    onRemove();
  }

  const recoverPhotos = useEffectEvent(() => deliverPhotos(photos.recoverPendingPhotos()));
  useEffect(() => {
    if (recoversPendingPhotos) recoverPhotos();
  }, [recoversPendingPhotos]);

  const sheet = disclosure.isOpen && (
    <ModalSheet title={t('photos.photo')} onClose={disclosure.close}>
      <RowGroup>
        <ListRow
          icon={CameraIcon}
          title={t('photos.camera')}
          onPress={() => pickFromSource('camera')}
        />
        <ListRow
          icon={ImagesIcon}
          title={t('photos.library')}
          onPress={() => pickFromSource('library')}
        />
        {onRemove && (
          <ListRow
            icon={Trash2Icon}
            iconTone="error"
            titleColor="error"
            title={t('photos.remove')}
            trailing={null}
            onPress={removePhoto}
          />
        )}
      </RowGroup>
    </ModalSheet>
  );
  return { open: disclosure.open, sheet };
}
