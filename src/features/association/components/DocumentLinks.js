import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '../../../components/ui/Button';

const TITLE_KEYS_BY_ROUTE = {
  '/community-rules': 'documents.rules.title',
  '/privacy-notice': 'documents.privacy.title',
  '/about': 'about.title',
};

export function DocumentLinks() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {Object.entries(TITLE_KEYS_BY_ROUTE).map(([route, titleKey]) => (
        <TextButton
          key={route}
          role="link"
          variant="secondary"
          color="textSecondary"
          label={t(titleKey)}
          onPress={() => router.push(route)}
        />
      ))}
    </View>
  );
}
