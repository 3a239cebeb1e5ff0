import Svg, { Path } from 'react-native-svg';

import { isLongerThanOneDay } from '../../lib/stats/period';
import { createScale } from '../../lib/stats/scale';
import { formatNumber } from '../../lib/units/numbers';
import { useColors } from '../ui/useColors';
import { dropOverlapping } from './chartScales';
import { buildBarsPath } from './markPaths';
import { PlotFrame, PlotHeading, PlotLabel } from './PlotFrame';
import { PlotBars, PlotLine } from './PlotMarks';
import { getDayBarWidth, getDayCenterMs, type PlotProps } from './plotProps';

const BOLUS_HEIGHT = 64;
const BASAL_HEIGHT = 40;
const DAILY_HEIGHT = 104;
const LABEL_MARGIN = 20;
const MIN_LABEL_GAP = 32;
const MIN_BAR_HEIGHT = 3;

/** Each bolus as a bar, above the basal rate as steps. */
export function InsulinDetailPlot({ analysis, width, getX }: PlotProps) {
  const colors = useColors();
  const { boluses, basal } = analysis.summary.series;
  const hasLabels = !isLongerThanOneDay(analysis.period);

  const maxBolusU = Math.ceil(Math.max(1, ...boluses.map(({ amountU }) => amountU)));
  const getBolusY = createScale([0, maxBolusU], [BOLUS_HEIGHT, LABEL_MARGIN]);
  const bars = boluses.map(({ timeMs, amountU }) => ({
    x: getX(timeMs),
    y: Math.min(getBolusY(amountU), BOLUS_HEIGHT - MIN_BAR_HEIGHT),
    amountU,
  }));
  // Of close bars the tallest gets the label, which would otherwise read as its amount.
  const barsByAmount = [...bars].sort((left, right) => right.amountU - left.amountU);

  const maxRateUh = Math.ceil(Math.max(0.5, ...basal.map(({ rateUh }) => rateUh)) * 2) / 2;
  const getBasalY = createScale([0, maxRateUh], [BASAL_HEIGHT - 1, 8]);
  // Two points per step give vertical edges; the library's own step mode draws ramps here.
  const stepPoints = basal.flatMap(({ startMs, endMs, rateUh }) =>
    [startMs, endMs].map((timeMs) => ({ x: getX(timeMs), y: getBasalY(rateUh) })),
  );

  return (
    <>
      <PlotHeading title="Insulin" unit="bolus U · basal U/h" />
      <PlotFrame
        height={BOLUS_HEIGHT}
        valueLabels={[{ y: LABEL_MARGIN, label: formatNumber(maxBolusU) }]}
      >
        <PlotBars
          bars={bars}
          width={width}
          height={BOLUS_HEIGHT}
          barWidth={hasLabels ? 8 : 3}
          color={colors.insulin}
        />
        {dropOverlapping(hasLabels ? barsByAmount : [], MIN_LABEL_GAP).map(({ x, y, amountU }) => (
          <PlotLabel key={x} x={x} top={y - LABEL_MARGIN}>
            {formatNumber(amountU)}
          </PlotLabel>
        ))}
      </PlotFrame>
      <PlotFrame
        height={BASAL_HEIGHT}
        valueLabels={[maxRateUh, 0].map((rateUh) => ({
          y: getBasalY(rateUh),
          label: formatNumber(rateUh),
        }))}
      >
        <PlotLine
          runs={[stepPoints]}
          width={width}
          height={BASAL_HEIGHT}
          color={colors.insulin}
          fillColor={colors.insulinTint}
        />
      </PlotFrame>
    </>
  );
}

/** Each day's bolus total stacked on its basal total. */
export function InsulinDailyPlot(props: PlotProps) {
  const { analysis, width, getX } = props;
  const colors = useColors();
  const days = analysis.days.filter((day) => day.insulinU > 0);
  const maxU = Math.ceil(Math.max(1, ...days.map((day) => day.insulinU)) / 10) * 10;
  const getY = createScale([0, maxU], [DAILY_HEIGHT, 10]);
  const barWidth = getDayBarWidth(props);

  function buildTotalsPath(field: 'insulinU' | 'basalU') {
    const bars = days.map((day) => ({
      x: getX(getDayCenterMs(day)),
      top: getY(day[field]),
      bottom: DAILY_HEIGHT,
    }));
    return buildBarsPath(bars, barWidth, Math.min(barWidth / 3, 3));
  }

  return (
    <>
      <PlotHeading title="Insulin" unit="U a day, bolus above basal" />
      <PlotFrame
        height={DAILY_HEIGHT}
        valueLabels={[maxU, maxU / 2, 0].map((units) => ({
          y: getY(units),
          label: formatNumber(units),
        }))}
      >
        <Svg width={width} height={DAILY_HEIGHT}>
          <Path d={buildTotalsPath('insulinU')} fill={colors.insulin} />
          <Path d={buildTotalsPath('basalU')} fill={colors.basalMark} />
        </Svg>
      </PlotFrame>
    </>
  );
}
