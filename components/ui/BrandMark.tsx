import Svg, { Path, Rect } from 'react-native-svg';

import { lightColors } from '../../lib/theme/colors';
import { DROP_PATH, HEART_PATH } from '../../lib/theme/mark';

export function BrandMark({ size = 38 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={lightColors.brand} />
      <Path d={DROP_PATH} fill={lightColors.onBrand} />
      <Path d={HEART_PATH} fill={lightColors.brand} />
    </Svg>
  );
}
