import { requireSecureApiUrl } from './apiUrl';

test.each(['http://aangan.example', undefined])(
  'a release build refuses the address %s',
  (apiUrl) => {
    expect(() => requireSecureApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
