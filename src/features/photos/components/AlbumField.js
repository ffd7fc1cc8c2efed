import ImagePlusIcon from 'lucide-react-native/icons/image-plus';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import XIcon from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldContainer } from '../../../components/form/FieldContainer';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/Chip';
import { Icon, IconCircle } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { Tag } from '../../../components/ui/Tag';
import { Touchable } from '../../../components/ui/Touchable';
import { UploadProgressBar } from '../../../components/ui/UploadProgressBar';
import { moveItem } from '../../../lib/arrays';
import { joinDetails } from '../../../lib/text';
import { usePhotoUpload } from '../api';
import { usePhotoPicker } from '../usePhotoPicker';

function getPhotoKey({ uri, url }) {
  return uri ?? url;
}

function AlbumTile({ photo, label, isCover, onUploaded, onMakeCover, onRemove }) {
  const { t } = useTranslation();
  const upload = usePhotoUpload(photo, onUploaded);
  return (
    <View className="aspect-square w-[31.5%] overflow-hidden rounded-field bg-surfaceMuted">
      {upload.error ? (
        <Touchable
          className="flex-1 items-center justify-end bg-errorMuted pb-2"
          onPress={upload.retryUpload}
        >
          <Icon icon={RotateCwIcon} color="error" />
          <AppText
            variant="label"
            color="error"
            className="text-center"
            maxFontSizeMultiplier={1.2}
          >
            {t('common.retry')}
          </AppText>
        </Touchable>
      ) : (
        <Touchable
          role="radio"
          aria-checked={isCover}
          aria-label={`${t('photos.cover')}: ${label}`}
          className="flex-1 justify-end p-1.5"
          onPress={onMakeCover}
        >
          <Photo url={photo.url} uri={photo.uri} size="preview" />
          {upload.isUploading && <UploadProgressBar progress={upload.progress} />}
          {isCover && !upload.isUploading && (
            <ChipGroup>
              <Tag tone="inverse" label={t('photos.cover')} />
            </ChipGroup>
          )}
        </Touchable>
      )}
      <Touchable
        aria-label={`${t('common.delete')}: ${label}`}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1"
        onPress={onRemove}
      >
        <IconCircle icon={XIcon} tone="surface" size={28} />
      </Touchable>
    </View>
  );
}

/** Edits the form value `photoUrls`, whose first photo is the cover. */
export function AlbumField({ form, maxCount }) {
  const { t } = useTranslation();
  const {
    field: { ref, value: photos, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'photoUrls' });
  // Reads the current value, because two uploads can finish before the next render.
  const updatePhotos = (getNextPhotos) => onChange(getNextPhotos(form.getValues('photoUrls')));
  const picker = usePhotoPicker({
    maxCount: maxCount - photos.length,
    onPick: (uris) => updatePhotos((current) => [...current, ...uris.map((uri) => ({ uri }))]),
  });

  return (
    <Section
      title={joinDetails(
        t('photos.photos'),
        t('common.position', { position: photos.length, total: maxCount }),
      )}
    >
      <FieldContainer ref={ref} error={error} hint={photos.length > 1 && t('photos.coverHint')}>
        <View className="flex-row flex-wrap gap-1.5">
          {photos.map((photo, index) => (
            <AlbumTile
              key={getPhotoKey(photo)}
              photo={photo}
              label={t('photos.numbered', { position: index + 1, total: photos.length })}
              isCover={index === 0}
              onUploaded={(uploaded) =>
                updatePhotos((current) =>
                  current.map((other) => (other.uri === uploaded.uri ? uploaded : other)),
                )
              }
              onMakeCover={() => updatePhotos((current) => moveItem(current, index, 0))}
              onRemove={() =>
                updatePhotos((current) =>
                  current.filter((other) => getPhotoKey(other) !== getPhotoKey(photo)),
                )
              }
            />
          ))}
        </View>
      </FieldContainer>
      {photos.length < maxCount && (
        <Button
          tone="muted"
          icon={ImagePlusIcon}
          label={t('photos.addSeveral')}
          onPress={picker.open}
        />
      )}
      {picker.sheet}
    </Section>
  );
}
