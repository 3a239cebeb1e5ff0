import { HOUR_MS } from '../units/time';
import type { GlucosePoint } from './series';

/** A line across a longer gap would suggest values that nobody measured. */
export const MAX_LINE_GAP_MS = 8 * HOUR_MS;
const DEFAULT_MAX_POINT_COUNT = 300;
const MIN_AXIS_MGDL = 40;
const AXIS_STEP_MGDL = 50;
const DEFAULT_AXIS_MAX_MGDL = 250;

function splitAtGaps(points: readonly GlucosePoint[]): GlucosePoint[][] {
  const segments: GlucosePoint[][] = [];
  let previousMs = -Infinity;
  for (const point of points) {
    if (point.timeMs - previousMs > MAX_LINE_GAP_MS) segments.push([]);
    segments.at(-1)?.push(point);
    previousMs = point.timeMs;
  }
  return segments;
}

/** Keeps both ends, and the lowest and highest point of every `bucketSize` points. */
function keepExtremes(points: GlucosePoint[], bucketSize: number): GlucosePoint[] {
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let index = 0; index < points.length; index += bucketSize) {
    const bucket = points.slice(index, index + bucketSize);
    keptPoints.add(bucket.reduce((min, point) => (point.valueMgdl < min.valueMgdl ? point : min)));
    keptPoints.add(bucket.reduce((max, point) => (point.valueMgdl > max.valueMgdl ? point : max)));
  }
  return points.filter((point) => keptPoints.has(point));
}

/**
 * Returns the runs of points that a chart joins with straight segments, thinned to about
 * `maxPointCount` points in all.
 */
export function buildGlucoseLine(
  points: readonly GlucosePoint[],
  maxPointCount = DEFAULT_MAX_POINT_COUNT,
): GlucosePoint[][] {
  const segments = splitAtGaps(points);
  if (points.length <= maxPointCount) return segments;
  const bucketSize = Math.ceil((2 * points.length) / maxPointCount);
  return segments.map((segment) => keepExtremes(segment, bucketSize));
}

/** Returns axis bounds that hold the target range and every reading, so that no extreme is clipped. */
export function getGlucoseAxisBounds(readings: { minMgdl: number | null; maxMgdl: number | null }) {
  const highestMgdl = readings.maxMgdl ?? 0;
  return {
    minMgdl: (readings.minMgdl ?? Infinity) <= MIN_AXIS_MGDL ? 0 : MIN_AXIS_MGDL,
    maxMgdl: Math.max(
      DEFAULT_AXIS_MAX_MGDL,
      (Math.floor(highestMgdl / AXIS_STEP_MGDL) + 1) * AXIS_STEP_MGDL,
    ),
  };
}
