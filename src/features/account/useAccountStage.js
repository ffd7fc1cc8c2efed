import { useSession } from '../../api/SessionProvider';
import { useOwnProfile } from '../members/api';

/** Returns 'signedOut', 'suspended', 'loading', 'setup', 'applicant' or 'member'. */
export function useAccountStage() {
  const { accountId, signOutReason } = useSession();
  const { data: profile } = useOwnProfile();
  if (!accountId) return signOutReason === 'account_suspended' ? 'suspended' : 'signedOut';
  if (profile === undefined) return 'loading';
  if (profile === null) return 'setup';
  return profile.status === 'active' ? 'member' : 'applicant';
}
