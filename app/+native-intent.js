import { recordDeepLink } from '../src/features/account/deepLinks';

/** expo-router calls this with every URL that the system delivers to the app. */
export function redirectSystemPath({ path }) {
  recordDeepLink(path);
  return path;
}
