import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onForeground` on mount and whenever the app returns, for example from system settings. */
export function useForegroundEffect(onForeground) {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    handleForeground();
    return focusManager.subscribe((isFocused) => isFocused && handleForeground());
  }, []);
}
