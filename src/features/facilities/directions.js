import { Platform } from 'react-native';

export function getDirectionsUrl({ name, lat, lng }, platform = Platform.OS) {
  // encodeURIComponent keeps parentheses, which delimit the label of a geo URI.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}&q=${label}`;
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
