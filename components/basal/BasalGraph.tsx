import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { BasalSegment } from '../../lib/api/types';
import { HOURS_PER_DAY } from '../../lib/dosing/basalProgram';
import { spacing } from '../../lib/theme/metrics';
import { formatHourOfDay } from '../../lib/units/dateFormat';
import { formatRate } from '../../lib/units/insulin';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';
import { formatSegmentHours, getSegmentEndHour } from './basalText';

interface BasalStepsProps {
  segments: readonly BasalSegment[];
  height: number;
  /** Drawn as a dashed line, for comparison. */
  previousSegments?: readonly BasalSegment[];
  selectedIndex?: number;
}

interface BasalGraphProps extends BasalStepsProps {
  onSelect?: (index: number) => void;
}

const AXIS_STEP_UH = 0.5;
const VIEW_WIDTH = 288;
const HOUR_WIDTH = VIEW_WIDTH / HOURS_PER_DAY;
/** The outer labels get half a cell, so that each inner one is centred on its hour. */
const AXIS_LABELS = [
  { hour: 0, align: 'left', flex: 1 },
  { hour: 6, align: 'center', flex: 2 },
  { hour: 12, align: 'center', flex: 2 },
  { hour: 18, align: 'center', flex: 2 },
  { hour: 24, align: 'right', flex: 1 },
] as const;
const AXIS_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

function getAxisMaxUh({ segments, previousSegments = [] }: BasalStepsProps): number {
  const peakUh = Math.max(...[...segments, ...previousSegments].map(({ rateUh }) => rateUh));
  return (Math.floor(peakUh / AXIS_STEP_UH) + 1) * AXIS_STEP_UH;
}

/** The bare outline of a program, which also serves as its thumbnail. */
export function BasalSteps(props: BasalStepsProps) {
  const { segments, previousSegments, selectedIndex, height } = props;
  const colors = useColors();
  const axisMaxUh = getAxisMaxUh(props);
  const getY = (rateUh: number) => (height - 1) * (1 - rateUh / axisMaxUh);
  const buildStep = (steps: readonly BasalSegment[], index: number) =>
    `V${getY(steps[index]?.rateUh ?? 0)}H${getSegmentEndHour(steps, index) * HOUR_WIDTH}`;
  const buildLine = (steps: readonly BasalSegment[]) =>
    `M0 ${getY(steps[0]?.rateUh ?? 0)}${steps.map((_, index) => buildStep(steps, index)).join('')}`;
  const line = {
    fill: 'none',
    strokeLinejoin: 'round',
    vectorEffect: 'non-scaling-stroke',
  } as const;
  const selectedX = (segments[selectedIndex ?? 0]?.startHour ?? 0) * HOUR_WIDTH;

  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${height}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      <Path d={`${buildLine(segments)}V${height}H0Z`} fill={colors.insulinTint} />
      {selectedIndex !== undefined && (
        <Path
          d={`M${selectedX} ${height}${buildStep(segments, selectedIndex)}V${height}Z`}
          fill={colors.basalMark}
        />
      )}
      {previousSegments && (
        <Path
          d={buildLine(previousSegments)}
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeDasharray="4 4"
          {...line}
        />
      )}
      <Path d={buildLine(segments)} stroke={colors.insulin} strokeWidth={2.5} {...line} />
    </Svg>
  );
}

/** A program over 24 hours, with both axes. A tap on a segment calls `onSelect`. */
export function BasalGraph({ onSelect, ...props }: BasalGraphProps) {
  const { segments } = props;
  const colors = useColors();
  const labelIntervalHours = useIsNarrowWindow() ? 12 : 6;
  const summary = segments
    .map(({ rateUh }, index) => `${formatSegmentHours(segments, index)}: ${formatRate(rateUh)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Basal rates. ${summary}`}>
      <Text variant="caption" color="secondary" maxScale={1.3}>
        {formatRate(getAxisMaxUh(props))}
      </Text>
      <View style={[styles.plot, { borderColor: colors.divider }]}>
        <BasalSteps {...props} />
        {onSelect && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.targets]}>
            {segments.map(({ startHour }, index) => (
              <Pressable
                key={startHour}
                tabIndex={-1}
                onPress={() => onSelect(index)}
                style={{ flex: getSegmentEndHour(segments, index) - startHour }}
              />
            ))}
          </View>
        )}
      </View>
      <View style={styles.axis}>
        {AXIS_LABELS.map(({ hour, align, flex }) => (
          <View key={hour} style={{ flex, alignItems: AXIS_ALIGNMENTS[align] }}>
            <Text
              variant="caption"
              color="secondary"
              maxScale={1}
              align={align}
              style={styles.hour}
            >
              {hour % labelIntervalHours === 0 ? formatHourOfDay(hour) : null}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderTopWidth: 1 },
  targets: { flexDirection: 'row' },
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  hour: { width: 56 },
});
