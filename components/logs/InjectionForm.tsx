import { createInjection } from '../../lib/services/manualEntries';
import { INJECTION_RULES } from '../../lib/units/entryRules';
import { formatDose } from '../../lib/units/insulin';
import { formatCount, formatNumber, parseNumberField } from '../../lib/units/numbers';
import { Banner } from '../ui/Banner';
import { EntryForm } from './EntryForm';
import type { LoadedEntry } from './EntryLoader';

export function InjectionForm({ stored, settings }: LoadedEntry<'boluses'>) {
  const actionTime = formatCount(settings.insulinActionHours, 'hour');
  return (
    <EntryForm
      noun="injection"
      amountLabel="Insulin injected"
      amountRules={INJECTION_RULES}
      amountHint="Nothing is sent to your patch."
      stored={
        stored && {
          id: stored.id,
          at: stored.startedAt,
          amountText: formatNumber(stored.deliveredU),
        }
      }
      parseAmount={(text) => parseNumberField(text, INJECTION_RULES)}
      buildEntry={({ id, amount, at }) => ({
        table: 'boluses',
        payload: createInjection(id, amount, at),
      })}
      describeAmount={(units) => `${formatDose(units)} injection`}
    >
      <Banner
        tone="insulin"
        icon="information-circle"
        title="Rapid-acting insulin only"
        message={`It counts as insulin on board for ${actionTime}, so that your next suggestion allows for it.`}
      />
    </EntryForm>
  );
}
