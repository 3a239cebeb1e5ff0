import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Tone } from '../../lib/theme/colors';
import { DROP_PATH } from '../../lib/theme/mark';
import { useColors } from '../ui/useColors';

interface IllustrationProps {
  tone?: Tone;
  width?: number;
}

const VIEW_WIDTH = 136;
const VIEW_HEIGHT = 92;

function getFrameProps(width: number) {
  return {
    width,
    height: (width * VIEW_HEIGHT) / VIEW_WIDTH,
    viewBox: `0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`,
    'aria-hidden': true,
  };
}

export function PatchIllustration({ tone = 'brand', width = VIEW_WIDTH }: IllustrationProps) {
  const colors = useColors();
  const body = { fill: colors.card, stroke: colors[tone], strokeWidth: 3 };
  return (
    <Svg {...getFrameProps(width)}>
      <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} rx={46} fill={colors[`${tone}Tint`]} />
      <Rect x={25} y={16} width={86} height={60} rx={25} {...body} />
      <Path d="M43 39h22M43 53h14" stroke={colors.outline} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={87} cy={46} r={9} fill={colors[tone]} />
    </Svg>
  );
}

export function MeterIllustration({ tone = 'brand', width = VIEW_WIDTH }: IllustrationProps) {
  const colors = useColors();
  const body = { fill: colors.card, stroke: colors[tone], strokeWidth: 3 };
  return (
    <Svg {...getFrameProps(width)}>
      <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} rx={46} fill={colors[`${tone}Tint`]} />
      <Rect x={63} y={66} width={10} height={18} rx={3} {...body} />
      <Rect x={45} y={9} width={46} height={61} rx={14} {...body} />
      <Rect x={53} y={18} width={30} height={28} rx={7} fill={colors[`${tone}Tint`]} />
      <Path d={DROP_PATH} transform="translate(55 19) scale(0.26)" fill={colors[tone]} />
      <Path d="M57 57h6M73 57h6" stroke={colors.outline} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
