// The script of the chart page, which runs in a web view.
import { BarChart, LinesChart, PieChart, ScatterChart } from 'echarts/charts';
import { GeoComponent, GridSimpleComponent } from 'echarts/components';
import { init, use as register, registerMap } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import type { Drawing, FromChartPage, ToChartPage } from '../../../src/ui/charts/chart-messages';
import { barsOption, columnAt } from './bars';
import { donutOption } from './donut';
import { countryAt, mapOption } from './map';

declare const COUNTRY_SHAPES: string;
declare const window: Window & { ReactNativeWebView?: { postMessage(message: string): void } };

register([
  BarChart,
  LinesChart,
  PieChart,
  ScatterChart,
  GeoComponent,
  GridSimpleComponent,
  SVGRenderer,
]);
registerMap('world', COUNTRY_SHAPES);

const chart = init(document.body, null, { renderer: 'svg' });
let latest: ToChartPage | null = null;
/** The code of the country whose shape the current tap began on. */
let land: string | null = null;

function post(message: FromChartPage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

function optionOf(drawing: Drawing) {
  if (drawing.kind === 'map') return mapOption(drawing);
  return drawing.kind === 'bars' ? barsOption(drawing) : donutOption(drawing);
}

function draw(): void {
  const { clientWidth: width, clientHeight: height } = document.body;
  // A page on a hidden screen has no size, and a map cannot be laid out in none.
  if (!latest || width === 0 || height === 0) return;
  if (width !== chart.getWidth() || height !== chart.getHeight()) chart.resize();
  chart.setOption(
    { ...optionOf(latest.drawing), animation: latest.animated, animationDuration: 500 },
    // Series that keep their id glide to their new values, and the rest go.
    { replaceMerge: 'series' },
  );
}

function targetAt(x: number, y: number): string | undefined {
  if (latest?.drawing.kind === 'map') return countryAt(chart, latest.drawing, { x, y, land });
  return latest?.drawing.kind === 'bars' ? columnAt(chart, latest.drawing, x) : undefined;
}

chart.on('mousedown', 'geo', ({ name }) => {
  land = name;
});

chart.getZr().on('click', ({ offsetX, offsetY }) => {
  const target = targetAt(offsetX, offsetY);
  land = null;
  if (target !== undefined) post({ type: 'tap', target });
});

window.addEventListener('message', ({ data }) => {
  latest = JSON.parse(data);
  draw();
});

// A page may start before it has a size, and then gets its first one without a resize event.
new ResizeObserver(draw).observe(document.body);

post({ type: 'ready' });
