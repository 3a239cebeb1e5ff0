import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useWearer } from '../hooks/useServices';
import { usePatchState } from '../patch/usePatchState';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { QueryContent } from '../ui/States';
import { GlucoseCard } from './GlucoseCard';
import { useRecentReadings } from './useRecentReadings';

interface HomeGlucoseProps {
  /** Leaves out the sparkline, so that the patch's figures stay in view under a banner. */
  isCompact: boolean;
}

export function HomeGlucose({ isCompact }: HomeGlucoseProps) {
  const { settings } = usePatchState();
  const hasMeter = useStore(useWearer().meter.state, (state) => state.meter !== null);
  return (
    <QueryContent query={useRecentReadings()} errorTitle="Couldn’t load your glucose">
      {({ latestReading, readings }) =>
        latestReading ? (
          <GlucoseCard
            latestReading={latestReading}
            readings={isCompact ? [] : readings}
            unit={settings.unit}
            thresholds={settings}
          />
        ) : (
          <RowGroup>
            <Row
              icon="water"
              tone="inRange"
              title="No readings yet"
              detail={`${hasMeter ? 'Test with your meter' : 'Pair a meter'}, or type one in`}
              onPress={() => router.navigate(hasMeter ? '/log/glucose' : '/devices')}
            />
          </RowGroup>
        )
      }
    </QueryContent>
  );
}
