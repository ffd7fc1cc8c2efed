import CameraIcon from 'lucide-react-native/icons/camera';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '../../../api/errors';
import { FieldContainer } from '../../../components/form/FieldContainer';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Photo } from '../../../components/ui/Photo';
import { UploadProgressBar } from '../../../components/ui/UploadProgressBar';
import { usePhotoUpload } from '../api';
import { usePhotoPicker } from '../usePhotoPicker';

/** Edits the optional form value `photo`. */
export function PhotoField({ control }) {
  const { t } = useTranslation();
  const {
    field: { ref, value: photo, onChange },
    fieldState: { error },
  } = useController({ control, name: 'photo' });
  const upload = usePhotoUpload(photo, onChange);
  const picker = usePhotoPicker({
    onPick: ([uri]) => onChange({ uri }),
    onRemove: photo ? () => onChange(null) : undefined,
  });

  return (
    <FieldContainer ref={ref} error={upload.error ? undefined : error}>
      <Card className="flex-row items-center" onPress={picker.open}>
        <View className="overflow-hidden rounded-full">
          <IconCircle icon={CameraIcon} tone="accentMuted" size={60} />
          {photo && <Photo url={photo.url} uri={photo.uri} size="thumbnail" />}
        </View>
        <View className="flex-1 gap-0.5">
          <AppText weight="semibold">{t(photo ? 'photos.change' : 'photos.add')}</AppText>
          {!photo && <AppText variant="secondary">{t('photos.optional')}</AppText>}
          {upload.isUploading && <UploadProgressBar progress={upload.progress} />}
        </View>
      </Card>
      {upload.error && (
        <Notice
          icon={CircleAlertIcon}
          tone="error"
          message={`${t('photos.uploadFailed')} ${translateError(upload.error)}`}
          action={{ label: t('common.retry'), onPress: upload.retryUpload }}
        />
      )}
      {picker.sheet}
    </FieldContainer>
  );
}
