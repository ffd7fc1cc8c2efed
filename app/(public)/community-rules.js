import { DocumentScreen } from '../../src/features/association/components/DocumentScreen';

export default function CommunityRulesScreen() {
  return <DocumentScreen documentName="rules" />;
}
