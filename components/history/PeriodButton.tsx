import { useState } from 'react';

import { formatPeriodSelection, type PeriodSelection } from '../../lib/stats/period';
import { Button } from '../ui/Button';
import { PeriodDialog } from './PeriodDialog';

interface PeriodButtonProps {
  selection: PeriodSelection;
  timeZone: string;
  onSelect: (selection: PeriodSelection) => void;
}

/** Shows the chosen period and opens the dialog that changes it. */
export function PeriodButton(props: PeriodButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label = formatPeriodSelection(props.selection);
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`Period: ${label}`}
        icon="calendar-outline"
        variant="secondary"
        isCompact
        style={{ flexShrink: 1 }}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodDialog {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
