import type { Block } from '../../lib/dosing/commandChecks';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { HoldButton } from '../ui/HoldButton';
import { useBlockOrLock } from './usePatchState';

export interface HoldCommandButtonProps {
  label: string;
  spokenLabel: string;
  command: { send: () => void; isPending: boolean; error: string | null };
  /** Why the patch would refuse the command now. */
  block: Block | null;
}

/** Sends a command that adds insulin, and shows its refusal beside it. */
export function HoldCommandButton({ command, block, ...labels }: HoldCommandButtonProps) {
  const currentBlock = useBlockOrLock(block);
  if (command.isPending) {
    return <Button label="Sending to your patch…" isBusy onPress={command.send} />;
  }
  return (
    <>
      <FieldMessage error={currentBlock?.message ?? command.error} isCentered />
      <HoldButton {...labels} isDisabled={currentBlock !== null} onComplete={command.send} />
    </>
  );
}
