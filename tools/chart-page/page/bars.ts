import type { EChartsOption } from 'echarts';
import type { ECharts } from 'echarts/core';
import type { BarsDrawing } from '../../../src/ui/charts/chart-messages';

const FONT = { fontFamily: '-apple-system, Inter, system-ui, sans-serif', fontSize: 11 };

export function barsOption({
  columns,
  stacks,
  top,
  ticks,
  selected,
  colors,
}: BarsDrawing): EChartsOption {
  const interval = top / (ticks.length - 1);
  const topmostIn = (column: number) => stacks.findLastIndex(({ values }) => values[column]);
  return {
    grid: { top: 8, right: 52, bottom: 22, left: 0 },
    xAxis: {
      type: 'category',
      data: columns,
      axisLine: { show: false },
      axisLabel: { ...FONT, color: colors.label },
    },
    yAxis: {
      position: 'right',
      min: 0,
      max: top,
      interval,
      splitLine: { lineStyle: { color: colors.line } },
      axisLabel: {
        ...FONT,
        color: colors.label,
        formatter: (value: number) => ticks[Math.round(value / interval)] ?? '',
      },
    },
    series: stacks.map(({ values, color }, position) => ({
      id: position,
      type: 'bar',
      stack: 'all',
      color,
      barMaxWidth: 28,
      barCategoryGap: '35%',
      emphasis: { disabled: true },
      data: values.map((value, column) => ({
        value,
        itemStyle: {
          opacity: selected === null || selected === column ? 1 : 0.3,
          borderRadius: topmostIn(column) === position ? [4, 4, 0, 0] : 0,
        },
      })),
    })),
  };
}

/** A tap anywhere above a column's label counts, however short its bar. */
export function columnAt(chart: ECharts, { columns }: BarsDrawing, x: number): string | undefined {
  const column = chart.convertFromPixel({ xAxisIndex: 0 }, x);
  return column in columns ? String(column) : undefined;
}
