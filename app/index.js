import { Redirect } from 'expo-router';

import { ProfileLoadingScreen } from '../src/features/account/components/ProfileLoadingScreen';
import { useAccountStage } from '../src/features/account/useAccountStage';

const START_ROUTES = {
  signedOut: '/sign-in',
  suspended: '/suspended',
  setup: '/profile-setup',
  applicant: '/application',
  member: '/news',
};

export default function StartScreen() {
  const stage = useAccountStage();
  return stage === 'loading' ? <ProfileLoadingScreen /> : <Redirect href={START_ROUTES[stage]} />;
}
