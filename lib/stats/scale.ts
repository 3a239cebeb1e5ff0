export type Scale = (value: number) => number;

/** Returns the linear map from `domain` to `range`. */
export function createScale(domain: [number, number], range: [number, number]): Scale {
  const factor = (range[1] - range[0]) / (domain[1] - domain[0] || 1);
  return (value) => range[0] + (value - domain[0]) * factor;
}
