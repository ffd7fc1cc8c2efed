import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

export function UploadProgressBar({ progress }) {
  const { t } = useTranslation();
  return (
    <View className="h-1.5">
      <ProgressBar
        progress={progress}
        aria-label={t('common.uploading')}
        style={{ height: 6, borderRadius: 3 }}
      />
    </View>
  );
}
