import { DocumentScreen } from '../../src/features/association/components/DocumentScreen';

export default function PrivacyNoticeScreen() {
  return <DocumentScreen documentName="privacy" />;
}
