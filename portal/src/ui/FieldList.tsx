import type { RecordField } from '../../../lib/report/recordDescription';

interface FieldListProps {
  fields: readonly RecordField[];
}

export function FieldList({ fields }: FieldListProps) {
  return (
    <dl className="field-list">
      {fields.map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
