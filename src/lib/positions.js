const POSITION_TIMEOUT_MS = 15_000;

/** Rounds to about 1 km. A member's position leaves the phone only in this form. */
export function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/**
 * Requests permission if needed. Resolves to `{position}`, or to `{failure}` with 'denied',
 * 'disabled' or 'timeout'.
 */
export async function locateDevice(locationAdapter) {
  // On Android, even a request for a granted permission takes the app out of the foreground.
  const isGranted =
    (await locationAdapter.getPermission()) === 'granted' ||
    (await locationAdapter.requestPermission()) === 'granted';
  if (!isGranted) return { failure: 'denied' };
  if (!(await locationAdapter.isServiceEnabled())) return { failure: 'disabled' };
  let timer;
  const position = await Promise.race([
    locationAdapter.getPosition().catch(() => null),
    new Promise((resolve) => {
      timer = setTimeout(resolve, POSITION_TIMEOUT_MS);
    }),
  ]);
  clearTimeout(timer);
  return position ? { position } : { failure: 'timeout' };
}
