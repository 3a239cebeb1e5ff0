import { alertCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { describeError } from '../../../lib/api/apiError';
import { Banner } from '../ui/Banner';

interface AccountFormProps {
  submitLabel: string;
  isPending: boolean;
  /** An error that no field shows. */
  error: Error | null;
  onSubmit(getField: (name: string) => string): void;
  children: ReactNode;
}

export function AccountForm({
  submitLabel,
  isPending,
  error,
  onSubmit,
  children,
}: AccountFormProps) {
  return (
    <form
      className="form"
      onSubmit={(event) => {
        event.preventDefault();
        const formData = new FormData(event.currentTarget);
        if (!isPending) onSubmit((name) => String(formData.get(name)));
      }}
    >
      {children}
      {error && (
        <Banner tone="danger" icon={alertCircleOutline}>
          {describeError(error)}
        </Banner>
      )}
      <button className="button primary large" aria-disabled={isPending}>
        {isPending ? 'One moment…' : submitLabel}
      </button>
    </form>
  );
}
