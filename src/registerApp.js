import './theme/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AdaptersContext } from './adapters/AdaptersContext';

const routeContext = require.context('../app');

/** Starts the app. `AppProviders` hides the splash screen once the stored session is loaded. */
export function registerApp(adapters) {
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routeContext} />
      </AdaptersContext>
    );
  });
}
