import type { EChartsOption } from 'echarts';
import type { DonutDrawing } from '../../../src/ui/charts/chart-messages';

export const donutOption = ({ slices, emptyColor }: DonutDrawing): EChartsOption => ({
  series: {
    id: 'donut',
    type: 'pie',
    silent: true,
    radius: ['74%', '99%'],
    padAngle: slices.length > 1 ? 2 : 0,
    minAngle: 5,
    label: { show: false },
    itemStyle: { borderRadius: 4 },
    emptyCircleStyle: { color: emptyColor },
    data: slices.map(({ id, value, color }) => ({ name: id, value, itemStyle: { color } })),
  },
});
