import type { ReactNode } from 'react';

import { describeError } from '../../lib/api/apiError';
import type { Share } from '../../lib/api/types';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { ErrorState, LoadingState } from '../ui/States';
import { useShares } from './useShares';

interface ShareSectionProps {
  title: string;
  shares: Share[];
  renderRow: (share: Share) => ReactNode;
}

/** Renders the shares' loading and error states, and `children` once they have loaded. */
export function SharesContent({ children }: { children: (shares: Share[]) => ReactNode }) {
  const { data: shares, error, errorUpdateCount, refetch } = useShares();
  const retry = () => void refetch();
  if (!shares && errorUpdateCount === 0) return <LoadingState />;
  if (!shares) {
    return (
      <ErrorState
        title="Couldn’t load this list"
        message="Check your connection. Nothing has changed."
        onRetry={retry}
      />
    );
  }
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="This list may be out of date"
          message={describeError(error)}
        />
      )}
      {children(shares)}
    </>
  );
}

/** A titled card of rows, or nothing without shares. */
export function ShareSection({ title, shares, renderRow }: ShareSectionProps) {
  if (shares.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{shares.map(renderRow)}</RowGroup>
    </>
  );
}
