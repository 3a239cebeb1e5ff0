import { useEffect, useId, useRef, useState, type SubmitEvent } from 'react';

import { toCalendarDate } from '../../../lib/stats/calendar';
import { checkDateRange, MAX_PERIOD_DAYS, type DateRange } from '../../../lib/stats/period';
import { useNowMs } from '../data/useNowMs';
import { useWearer } from '../data/useWearer';
import { TextField } from '../ui/TextField';

interface DateRangeDialogProps {
  initialRange: DateRange;
  onSelect(range: DateRange): void;
  onClose(): void;
}

export function DateRangeDialog({ initialRange, onSelect, onClose }: DateRangeDialogProps) {
  const { timeZone } = useWearer().settings;
  const nowMs = useNowMs();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [range, setRange] = useState(initialRange);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const refusal = checkDateRange(range, nowMs, timeZone);

  useEffect(() => dialogRef.current?.showModal(), []);

  function handleSubmit(event: SubmitEvent) {
    event.preventDefault();
    setHasSubmitted(true);
    if (refusal) return;
    onSelect(range);
    dialogRef.current?.close();
  }

  const renderDateField = (name: keyof DateRange, label: string) => (
    <TextField
      label={label}
      type="date"
      value={range[name]}
      max={toCalendarDate(nowMs, timeZone)}
      onChange={(event) => setRange({ ...range, [name]: event.target.value })}
    />
  );

  return (
    <dialog ref={dialogRef} className="card" aria-labelledby={titleId} onClose={onClose}>
      <form className="form" noValidate onSubmit={handleSubmit}>
        <div>
          <h2 id={titleId}>Choose dates</h2>
          <p className="caption">Up to {MAX_PERIOD_DAYS} days, both dates included.</p>
        </div>
        <div className="form-row">
          {renderDateField('firstDate', 'Start date')}
          {renderDateField('lastDate', 'End date')}
        </div>
        {hasSubmitted && refusal && (
          <p className="field-error" role="alert">
            {refusal}
          </p>
        )}
        <div className="form-row">
          <button type="button" className="button" onClick={() => dialogRef.current?.close()}>
            Cancel
          </button>
          <button className="button primary">Show period</button>
        </div>
      </form>
    </dialog>
  );
}
