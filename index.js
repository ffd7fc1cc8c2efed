import { startCrashReporter } from './src/adapters/crashReporter';
import { deviceAdapters } from './src/adapters/deviceAdapters';
import { requireSecureApiUrl } from './src/api/apiUrl';
import { registerApp } from './src/registerApp';

registerApp({
  ...deviceAdapters,
  crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  apiUrl: requireSecureApiUrl(process.env.EXPO_PUBLIC_API_URL),
});
