import type { BasalSegment } from '../../lib/api/types';
import { calculateDailyUnits } from '../../lib/dosing/basalProgram';
import { formatDose } from '../../lib/units/insulin';
import { LabelledValue } from '../ui/Figures';
import { BasalGraph } from './BasalGraph';
import { describeDailyUnits } from './basalText';

interface ProgramComparisonProps {
  previousSegments?: BasalSegment[];
  segments: BasalSegment[];
}

export function ProgramComparison({ previousSegments, segments }: ProgramComparisonProps) {
  const differenceU = calculateDailyUnits(segments) - calculateDailyUnits(previousSegments ?? []);
  const difference = `${formatDose(Math.abs(differenceU))} ${differenceU > 0 ? 'more' : 'less'}`;
  return (
    <>
      <BasalGraph segments={segments} previousSegments={previousSegments} height={64} />
      {previousSegments && (
        <LabelledValue label="Before (dashed)" value={describeDailyUnits(previousSegments)} />
      )}
      <LabelledValue label="New" value={describeDailyUnits(segments)} color="insulin" />
      {previousSegments && (
        <LabelledValue label="Change" value={differenceU === 0 ? 'Same total' : difference} />
      )}
    </>
  );
}
