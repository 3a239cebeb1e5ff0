// One SVG path holds all marks of a colour, since an element per mark makes 90 days slow to mount.

export interface Dot {
  x: number;
  y: number;
  radius: number;
}

export interface Bar {
  /** The centre of the bar. */
  x: number;
  top: number;
  bottom: number;
}

export function buildDotsPath(dots: readonly Dot[]): string {
  return dots
    .map(({ x, y, radius }) => {
      const halfCircle = `a${radius} ${radius} 0 0 1`;
      return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0z`;
    })
    .join('');
}

export function buildBarsPath(bars: readonly Bar[], width: number, maxRadius: number): string {
  return bars
    .map(({ x, top, bottom }) => {
      const [left, right] = [x - width / 2, x + width / 2];
      const radius = Math.min(maxRadius, width / 2, (bottom - top) / 2);
      const corner = `A${radius} ${radius} 0 0 1`;
      return (
        `M${left} ${top + radius}${corner} ${left + radius} ${top}` +
        `H${right - radius}${corner} ${right} ${top + radius}` +
        `V${bottom - radius}${corner} ${right - radius} ${bottom}` +
        `H${left + radius}${corner} ${left} ${bottom - radius}z`
      );
    })
    .join('');
}
