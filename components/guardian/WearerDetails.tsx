import type { GlucoseUnit } from '../../lib/api/types';
import { describeAlert } from '../../lib/sharing/alertText';
import { listOpenDangers, sortAlertsNewestFirst } from '../../lib/sharing/dangers';
import { selectTodayEntries } from '../../lib/sharing/insulinStatus';
import type { WearerSnapshot } from '../../lib/sharing/wearerSnapshot';
import { sumBy } from '../../lib/stats/summary';
import { formatTime } from '../../lib/units/dateFormat';
import { GlucoseCard } from '../home/GlucoseCard';
import { useNowMs } from '../hooks/useNowMs';
import { useAccount } from '../hooks/useServices';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { PatchStatusCard } from './PatchStatusCard';
import { StaleBanner } from './StaleBanner';

interface WearerSectionProps {
  wearer: WearerSnapshot;
  unit: GlucoseUnit;
}

/** The selected wearer's part of Guardian Home. */
export function WearerDetails({
  wearer,
  unit,
  isServerReachable,
}: WearerSectionProps & { isServerReachable: boolean }) {
  return (
    <>
      <StaleBanner wearer={wearer} isServerReachable={isServerReachable} />
      <LatestGlucose wearer={wearer} unit={unit} />
      <PatchStatusCard wearer={wearer} isServerReachable={isServerReachable} />
      <TodayTotals wearer={wearer} />
      <AlertList wearer={wearer} unit={unit} />
    </>
  );
}

function LatestGlucose({ wearer, unit }: WearerSectionProps) {
  const readings = wearer.records.glucoseReadings;
  const latestReading = readings.at(-1);
  if (!latestReading) {
    return (
      <RowGroup>
        <Row
          icon="water"
          tone="inRange"
          title="No readings yet"
          detail={`Glucose shows here when ${wearer.name} tests.`}
        />
      </RowGroup>
    );
  }
  const isPinned = listOpenDangers([wearer]).some(
    ({ alarm }) => alarm.sourceId === latestReading.id,
  );
  if (isPinned) return null;
  return (
    <GlucoseCard
      latestReading={latestReading}
      readings={readings}
      unit={unit}
      thresholds={wearer.settings}
    />
  );
}

function TodayTotals({ wearer }: Pick<WearerSectionProps, 'wearer'>) {
  const { carbEntries, exerciseEntries } = selectTodayEntries(wearer, useNowMs());
  const carbsG = sumBy(carbEntries, ({ grams }) => grams);
  const exerciseMin = sumBy(exerciseEntries, ({ minutes }) => minutes);
  const lastCarbs = carbEntries.at(-1);
  const lastExercise = exerciseEntries.at(-1);
  return (
    <>
      <SectionHeader title="Today" />
      <RowGroup>
        <Row
          icon="restaurant"
          tone="carbs"
          title={lastCarbs ? `${carbsG} g carbs` : 'No carbs logged'}
          detail={lastCarbs && `Last: ${lastCarbs.grams} g at ${formatTime(lastCarbs.at)}`}
        />
        <Row
          icon="walk"
          tone="exercise"
          title={lastExercise ? `${exerciseMin} min exercise` : 'No exercise logged'}
          detail={
            lastExercise &&
            `Last: ${lastExercise.minutes} min, ${lastExercise.intensity}, at ${formatTime(lastExercise.at)}`
          }
        />
      </RowGroup>
    </>
  );
}

function AlertList({ wearer, unit }: WearerSectionProps) {
  const context = { wearerName: wearer.name, guardianId: useAccount().id, unit, nowMs: useNowMs() };
  return (
    <>
      <SectionHeader title="Alerts" />
      <RowGroup>
        {sortAlertsNewestFirst(wearer.alerts).map((alert) => {
          const { timeText, ...rowProps } = describeAlert(alert, context);
          return <Row key={alert.id} {...rowProps} trailing={timeText} />;
        })}
        {wearer.alerts.length === 0 && (
          <Row
            icon="shield-checkmark"
            title="No alerts"
            detail="Lows, highs and patch faults go here."
          />
        )}
      </RowGroup>
    </>
  );
}
