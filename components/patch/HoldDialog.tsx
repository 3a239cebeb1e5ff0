import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { HoldCommandButton, type HoldCommandButtonProps } from './HoldCommandButton';

interface HoldDialogProps extends HoldCommandButtonProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

/** Confirms a command that starts or changes basal insulin. It stays open while that is sent. */
export function HoldDialog({ title, message, onDismiss, children, ...props }: HoldDialogProps) {
  const { isPending } = props.command;
  return (
    <Dialog title={title} message={message} onDismiss={() => !isPending && onDismiss()}>
      {children}
      <HoldCommandButton {...props} />
      {!isPending && <Button label="Go back" variant="secondary" onPress={onDismiss} />}
    </Dialog>
  );
}
