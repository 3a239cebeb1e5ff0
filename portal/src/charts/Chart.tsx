import { BarChart, CustomChart, LineChart, ScatterChart } from 'echarts/charts';
import { GridComponent, MarkAreaComponent, TooltipComponent } from 'echarts/components';
import { init, use as registerModules, type ECharts } from 'echarts/core';
import { CanvasRenderer } from 'echarts/renderers';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { ChartOption } from './chartOptions';

interface ChartProps {
  /** Memoise it: each new object redraws the chart. */
  option: ChartOption;
  /** What the chart shows, for screen readers. */
  description: string;
  size: 'small' | 'medium' | 'large';
  /** For a category axis: called with the column that was clicked. */
  onSelectIndex?(dataIndex: number): void;
}

registerModules([
  BarChart,
  CustomChart,
  LineChart,
  ScatterChart,
  GridComponent,
  MarkAreaComponent,
  TooltipComponent,
  CanvasRenderer,
]);

export function Chart({ option, description, size, onSelectIndex }: ChartProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const chartRef = useRef<ECharts>(null);
  const handleSelect = useEffectEvent((dataIndex: number) => onSelectIndex?.(dataIndex));

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const chart = init(container);
    chartRef.current = chart;
    chart.getZr().on('click', ({ offsetX, offsetY }) => {
      if (!chart.containPixel('grid', [offsetX, offsetY])) return;
      handleSelect(chart.convertFromPixel({ xAxisIndex: 0 }, offsetX));
    });
    const observer = new ResizeObserver(() => {
      if (container.clientWidth !== chart.getWidth()) chart.resize();
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      chart.dispose();
    };
  }, []);

  useLayoutEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option]);

  return <div ref={containerRef} className={`chart ${size}`} role="img" aria-label={description} />;
}
