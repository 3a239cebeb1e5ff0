import { CARB_RULES } from '../../lib/units/entryRules';
import { formatNumber, parseNumberField } from '../../lib/units/numbers';
import { EntryForm } from './EntryForm';
import type { LoadedEntry } from './EntryLoader';

export function CarbsForm({ stored }: LoadedEntry<'carb_entries'>) {
  return (
    <EntryForm
      noun="carbs"
      amountLabel="Carbs"
      amountRules={CARB_RULES}
      amountHint="This only logs carbs. It gives no insulin."
      presets={[15, 30, 45, 60]}
      stored={stored && { ...stored, amountText: formatNumber(stored.grams) }}
      parseAmount={(text) => parseNumberField(text, CARB_RULES)}
      buildEntry={({ id, amount, at }) => ({
        table: 'carb_entries',
        payload: { id, grams: amount, at },
      })}
      describeAmount={(grams) => `${grams} g carbs`}
    />
  );
}
