import { peopleOutline } from 'ionicons/icons';
import { useMemo } from 'react';
import { Navigate, Outlet, ScrollRestoration } from 'react-router';

import { groupRecords, toTableRecords } from '../../../lib/api/recordSet';
import type { GlucoseUnit, WearerStatus } from '../../../lib/api/types';
import { getDisplaySettings } from '../../../lib/report/reportInput';
import { DEFAULT_SETTINGS } from '../../../lib/units/defaultSettings';
import { useReader } from '../data/useReader';
import { useViewParameters } from '../data/useViewParameters';
import { WearerContext } from '../data/useWearer';
import { EmptyState, ErrorState, LoadingState } from '../ui/States';
import { Page } from './Page';
import { Sidebar } from './Sidebar';

interface WearerProviderProps {
  wearer: WearerStatus;
  /** Null when the wearer is signed in. */
  guardianUnit: GlucoseUnit | null;
  loadedAtMs: number;
}

interface WearerOutletProps {
  reader: ReturnType<typeof useReader>;
}

function WearerProvider({ wearer, guardianUnit, loadedAtMs }: WearerProviderProps) {
  const wearerSettings = groupRecords(toTableRecords(wearer.records)).settings ?? DEFAULT_SETTINGS;
  const unit = guardianUnit ?? wearerSettings.unit;
  const { lowAlert, highAlert, timeZone } = getDisplaySettings(wearerSettings, unit);
  // The status changes every minute; a new settings object would redraw every chart with it.
  const settings = useMemo(
    () => ({ unit, lowAlert, highAlert, timeZone }),
    [unit, lowAlert, highAlert, timeZone],
  );
  return (
    <WearerContext value={{ ...wearer, settings, loadedAtMs, isOwnAccount: guardianUnit === null }}>
      <Outlet />
    </WearerContext>
  );
}

function WearerOutlet({ reader }: WearerOutletProps) {
  const { account, guardianUnit, wearers, loadedAtMs, error, refetch } = reader;
  const { getParameter, buildSearch } = useViewParameters();

  if (!account || !wearers) {
    return (
      <Page title="Kindose">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Page>
    );
  }

  const wearerId = account.role === 'wearer' ? account.id : getParameter('wearer');
  // With the wearer in the address, a revoke never swaps in another person's figures unnoticed.
  if (wearerId === null && wearers[0]) {
    return <Navigate replace to={{ search: buildSearch({ wearer: wearers[0].id }) }} />;
  }

  const wearer = wearers.find(({ id }) => id === wearerId);
  if (!wearer) {
    return (
      <Page title="Sharing">
        <EmptyState
          icon={peopleOutline}
          title={wearerId === null ? 'Nothing is shared with you yet' : 'No longer shared with you'}
          message={
            wearers.length > 0
              ? 'This person’s data is no longer available. Choose someone else that you follow.'
              : `Ask the wearer to invite ${account.email} from Sharing in their Kindose app. Then accept the invite in the app on your phone.`
          }
        />
      </Page>
    );
  }

  return (
    <WearerProvider
      key={wearer.id}
      wearer={wearer}
      guardianUnit={guardianUnit}
      loadedAtMs={loadedAtMs}
    />
  );
}

export function Shell() {
  const reader = useReader();
  return (
    <div className="shell">
      <a className="skip-link button primary" href="#content">
        Skip to content
      </a>
      <Sidebar account={reader.account} wearers={reader.wearers ?? []} />
      <main id="content" tabIndex={-1}>
        <WearerOutlet reader={reader} />
      </main>
      <ScrollRestoration />
    </div>
  );
}
