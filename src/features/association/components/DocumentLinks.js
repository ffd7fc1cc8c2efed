import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '../../../components/ui/Button';

export function DocumentLinks() {
  const { t } = useTranslation();
  const linkProps = { role: 'link', variant: 'secondary', color: 'textSecondary' };
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      <TextButton
        label={t('documents.rules.title')}
        onPress={() => router.push('/community-rules')}
        {...linkProps}
      />
      <TextButton
        label={t('documents.privacy.title')}
        onPress={() => router.push('/privacy-notice')}
        {...linkProps}
      />
    </View>
  );
}
