import { useDisclosure } from '../../lib/useDisclosure';
import { Button } from '../ui/Button';
import { TextPromptSheet } from './TextPromptSheet';

/** A button that opens a `TextPromptSheet` with the props in `prompt`. */
export function TextPromptButton({ prompt, ...buttonProps }) {
  const sheet = useDisclosure();
  return (
    <>
      <Button requiresNetwork onPress={sheet.open} {...buttonProps} />
      {sheet.isOpen && <TextPromptSheet {...prompt} onClose={sheet.close} />}
    </>
  );
}
