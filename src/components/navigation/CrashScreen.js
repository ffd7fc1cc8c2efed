import * as SplashScreen from 'expo-splash-screen';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { StatusMessage } from '../ui/StatusMessage';

/** The root error boundary's view. It renders outside `AppProviders`. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ThemeProvider>
      <View className="flex-1 justify-center">
        <StatusMessage
          icon={CircleAlertIcon}
          tone="error"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
    </ThemeProvider>
  );
}
