import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isLongerThanOneDay } from '../../lib/stats/period';
import { radius } from '../../lib/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';
import { dropOverlapping } from './chartScales';
import { buildDotsPath } from './markPaths';
import { PlotFrame } from './PlotFrame';
import { getDayBarWidth, getDayCenterMs, isDailyChart, type PlotProps } from './plotProps';

interface Marker {
  x: number;
  amount: number;
}

interface MarkerRowProps {
  kind: 'carbs' | 'exercise';
  markers: Marker[];
  width: number;
  /** With a radius the markers are dots whose area shows the amount; without, labelled pills. */
  maxRadius?: number;
}

const ROW_HEIGHT = 24;
const PILL_WIDTHS = { carbs: 48, exercise: 64 };
const ICONS = { carbs: 'restaurant', exercise: 'walk' } as const;

/** Carbs and exercise on the time axis, one row each. */
export function EntryMarkers(props: PlotProps) {
  const { analysis, width, getX } = props;
  const { carbs, exercise } = analysis.summary.series;
  const isDaily = isDailyChart(analysis);
  const toDayMarkers = (field: 'carbsG' | 'exerciseMin') =>
    analysis.days.map((day) => ({ x: getX(getDayCenterMs(day)), amount: day[field] }));
  const dotRadius = isDaily ? getDayBarWidth(props) * 0.7 : 5;
  const rowProps = {
    width,
    maxRadius: isLongerThanOneDay(analysis.period) ? dotRadius : undefined,
  };

  const carbMarkers = isDaily
    ? toDayMarkers('carbsG')
    : carbs.map(({ timeMs, grams }) => ({ x: getX(timeMs), amount: grams }));
  const exerciseMarkers = isDaily
    ? toDayMarkers('exerciseMin')
    : exercise.map(({ timeMs, minutes }) => ({ x: getX(timeMs), amount: minutes }));
  return (
    <>
      {carbs.length > 0 && <MarkerRow kind="carbs" markers={carbMarkers} {...rowProps} />}
      {exercise.length > 0 && <MarkerRow kind="exercise" markers={exerciseMarkers} {...rowProps} />}
    </>
  );
}

/** Entries too close for two pills share one, which shows their sum. */
function mergeMarkers(markers: Marker[], pillWidth: number): Marker[] {
  const pills = dropOverlapping(markers, pillWidth);
  return pills.map(({ x }, index) => ({
    x,
    amount: markers
      .filter((marker) => marker.x >= x && marker.x < (pills[index + 1]?.x ?? Infinity))
      .reduce((sum, marker) => sum + marker.amount, 0),
  }));
}

function MarkerRow({ kind, markers, width, maxRadius }: MarkerRowProps) {
  const colors = useColors();
  const maxAmount = Math.max(...markers.map(({ amount }) => amount));
  const pillWidth = PILL_WIDTHS[kind];
  const clampX = (x: number) =>
    Math.min(Math.max(x, pillWidth / 2 - 8), width + 12 - pillWidth / 2);

  return (
    <PlotFrame height={ROW_HEIGHT}>
      <View style={styles.icon}>
        <Icon name={ICONS[kind]} color={kind} size={18} />
      </View>
      {maxRadius ? (
        <Svg width={width} height={ROW_HEIGHT}>
          <Path
            d={buildDotsPath(
              markers.map(({ x, amount }) => ({
                x,
                y: ROW_HEIGHT / 2,
                radius: maxRadius * Math.sqrt(amount / maxAmount),
              })),
            )}
            fill={colors[kind]}
            fillOpacity={0.8}
          />
        </Svg>
      ) : (
        mergeMarkers(
          markers.map((marker) => ({ ...marker, x: clampX(marker.x) })),
          pillWidth,
        ).map(({ x, amount }) => (
          <View
            key={x}
            style={[
              styles.pill,
              { left: x - pillWidth / 2, width: pillWidth, backgroundColor: colors[`${kind}Tint`] },
            ]}
          >
            <Text variant="caption" weight="bold" color={kind} maxScale={1} numberOfLines={1}>
              {amount} {kind === 'carbs' ? 'g' : 'min'}
            </Text>
          </View>
        ))
      )}
    </PlotFrame>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', left: -30, top: 3 },
  pill: {
    position: 'absolute',
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
