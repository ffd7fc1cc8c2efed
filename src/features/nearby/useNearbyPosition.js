import { useRef, useState } from 'react';

import { useAdapters } from '../../adapters/AdaptersContext';
import { locateDevice, roundPosition } from '../../lib/positions';
import { useForegroundEffect } from '../../lib/useForegroundEffect';

/**
 * Returns one of `position`, `failure` and `needsPermission`, or none of them while locating. The
 * system's permission prompt appears only through `requestPosition`.
 */
export function useNearbyPosition() {
  const { location } = useAdapters();
  const [result, setResult] = useState({});
  const isLocatingRef = useRef(false);

  async function requestPosition() {
    isLocatingRef.current = true;
    setResult({});
    const { position, failure } = await locateDevice(location);
    setResult({ position: position && roundPosition(position), failure });
    isLocatingRef.current = false;
  }

  useForegroundEffect(async () => {
    const permission = await location.getPermission();
    // The permission prompt itself takes the app out of the foreground and back.
    if (result.position || isLocatingRef.current) return;
    if (permission === 'granted') await requestPosition();
    else setResult(permission === 'denied' ? { failure: 'denied' } : { needsPermission: true });
  });

  return {
    ...result,
    requestPosition,
    declinePermission: () => setResult({ failure: 'declined' }),
  };
}
