import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { describeError } from '../../../lib/api/apiError';
import type { Tone } from '../../../lib/theme/colors';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function EmptyState({ icon, title, message, tone = 'brand', action }: EmptyStateProps) {
  return (
    <div className="card empty-state" role={tone === 'brand' ? undefined : 'alert'}>
      <span className="tile" data-tone={tone}>
        <Icon source={icon} />
      </span>
      <h2>{title}</h2>
      <p>{message}</p>
      {action}
    </div>
  );
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={cloudOfflineOutline}
      tone="warning"
      title="Couldn’t load this"
      message={describeError(error)}
      action={
        <button className="button primary" onClick={onRetry}>
          Try again
        </button>
      }
    />
  );
}

export function LoadingState() {
  return (
    <div className="card empty-state" role="status">
      <span className="spinner" />
      <p>Loading…</p>
    </div>
  );
}
