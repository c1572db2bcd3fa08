import type { EChartsOption } from 'echarts';
import type { ECharts } from 'echarts/core';
import type { MapDrawing } from '../../../src/ui/charts/chart-messages';

const THINNEST_ARC = 0.7;
const THICKEST_ARC = 5;
const ARC_BEND = 0.28;
/** Pixels from a country's point within which a tap means it, whatever land lies below. */
const ON_POINT = 8;
/** The same where no reached country lies below: half a thumb. */
const NEAR_POINT = 22;

export function mapOption({ home, destinations, selected, colors }: MapDrawing): EChartsOption {
  const colorOf = (code: string) => (code === selected ? colors.selected : colors.arc);
  const arcs = destinations.flatMap(({ code, point, weight }) => {
    if (!home || String(point) === String(home)) return [];
    const lineStyle = {
      color: colorOf(code),
      width: Math.max(THINNEST_ARC, weight * THICKEST_ARC),
      // Every arc bows to the north, whichever way it runs.
      curveness: point[0] > home[0] ? ARC_BEND : -ARC_BEND,
    };
    return { name: code, coords: [home, point], lineStyle };
  });
  const points = { type: 'scatter', coordinateSystem: 'geo', silent: true } as const;
  const ring = { opacity: 1, borderColor: colors.border };
  return {
    geo: {
      map: 'world',
      top: 14,
      right: 0,
      bottom: 10,
      left: 0,
      boundingCoords: [
        [-179, 84],
        [191, -57],
      ],
      itemStyle: { areaColor: colors.land, borderColor: colors.border, borderWidth: 0.3 },
      emphasis: { disabled: true },
      regions: destinations.map(({ code }) => ({
        name: code,
        itemStyle: { areaColor: colors.reached },
      })),
    },
    series: [
      {
        id: 'arcs',
        type: 'lines',
        silent: true,
        lineStyle: { opacity: 0.75, cap: 'round' },
        data: arcs,
      },
      {
        ...points,
        id: 'destinations',
        z: 3,
        itemStyle: { ...ring, borderWidth: 1 },
        data: destinations.map(({ code, point, weight }) => ({
          name: code,
          value: point,
          symbolSize: 6 + 4 * weight,
          itemStyle: { color: colorOf(code) },
        })),
      },
      {
        ...points,
        id: 'home',
        z: 4,
        symbolSize: 9,
        itemStyle: { ...ring, borderWidth: 2, color: colors.home },
        data: home ? [home] : [],
      },
    ],
  };
}

/** The reached country that a tap means. Small countries have a point but no shape. */
export function countryAt(
  chart: ECharts,
  { destinations }: MapDrawing,
  tap: { x: number; y: number; land: string | null },
): string | undefined {
  const [nearest] = destinations
    .map(({ code, point }) => {
      const [x = 0, y = 0] = chart.convertToPixel({ geoIndex: 0 }, point);
      return { code, distance: Math.hypot(x - tap.x, y - tap.y) };
    })
    .sort((a, b) => a.distance - b.distance);
  const below = destinations.find(({ code }) => code === tap.land);
  return nearest && nearest.distance <= (below ? ON_POINT : NEAR_POINT)
    ? nearest.code
    : below?.code;
}
