import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** A screen opened by a link has no history, so it returns to the start screen. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Replaces the action of the Android back button while `isEnabled` is true. */
export function useHardwareBack(isEnabled, onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
