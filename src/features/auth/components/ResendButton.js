import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { TextButton } from '../../../components/ui/Button';
import { RESEND_DELAY_MS } from '../schema';

/** Counts down by the clock, because timers stop while the member is in their SMS app. */
export function ResendButton({ sentAt, ...buttonProps }) {
  const { t } = useTranslation();
  const [currentTime, setCurrentTime] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - Math.max(currentTime - sentAt, 0)) / 1000);
  if (remainingSeconds <= 0) {
    return <TextButton requiresNetwork label={t('auth.resend')} {...buttonProps} />;
  }
  return (
    <View className="min-h-touch justify-center">
      <AppText variant="secondary">
        {t('auth.resendCountdown', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
      </AppText>
    </View>
  );
}
