import type { ComponentProps } from 'react';

import { useWearer } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { usePatchCommand } from './usePatchCommand';

type CheckStatusButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact'>;

export function CheckStatusButton(props: CheckStatusButtonProps) {
  const { patch } = useWearer();
  const check = usePatchCommand(() => patch.checkStatus());
  const noAnswerMessage = check.result === false ? 'Still no answer from your patch.' : null;
  return (
    <>
      <FieldMessage error={check.error ?? noAnswerMessage} isCentered />
      <Button label="Check again" isBusy={check.isPending} onPress={check.send} {...props} />
    </>
  );
}
