import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { Text } from '../ui/Text';
import { VALUE_AXIS_WIDTH } from './chartScales';

interface PlotFrameProps {
  height: number;
  valueLabels?: { y: number; label: string }[];
  children: ReactNode;
}

interface PlotLabelProps {
  x: number;
  top: number;
  color?: ColorName;
  children: string;
}

const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 72;

export function PlotHeading({ title, unit }: { title: string; unit: string }) {
  return (
    <View style={styles.heading}>
      <Text weight="bold" maxScale={1.3}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" maxScale={1.15}>
        {unit}
      </Text>
    </View>
  );
}

/** One plot with its value axis. */
export function PlotFrame({ height, valueLabels = [], children }: PlotFrameProps) {
  return (
    <View style={{ height, paddingLeft: VALUE_AXIS_WIDTH }}>
      {valueLabels.map(({ y, label }) => (
        <Text
          key={label}
          variant="caption"
          color="secondary"
          align="right"
          maxScale={1}
          style={[styles.valueLabel, { top: y - LABEL_HEIGHT / 2 }]}
        >
          {label}
        </Text>
      ))}
      <View style={{ height }}>{children}</View>
    </View>
  );
}

/** Text centred on a position of the time axis. */
export function PlotLabel({ x, top, color = 'secondary', children }: PlotLabelProps) {
  return (
    <Text
      variant="caption"
      color={color}
      align="center"
      maxScale={1}
      style={[styles.plotLabel, { left: x - LABEL_WIDTH / 2, top }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: 2,
  },
  valueLabel: { position: 'absolute', left: -6, width: VALUE_AXIS_WIDTH },
  plotLabel: { position: 'absolute', width: LABEL_WIDTH },
});
