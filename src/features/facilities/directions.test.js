import { getDirectionsUrl } from './directions';

test('the Android URL encodes the name inside its label', () => {
  expect(getDirectionsUrl({ name: 'A&B (Old)', lat: 26.9, lng: 75.8 }, 'android')).toBe(
    'geo:26.9,75.8?q=26.9,75.8(A%26B%20%28Old%29)',
  );
});
