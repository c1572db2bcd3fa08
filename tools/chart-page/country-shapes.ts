import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import worldCountries from 'world-countries';

type Topology = Parameters<typeof feature>[0];
type Ring = number[][];

const ANTARCTICA = 'AQ';
/** Drawn whole on the right, or their outlines would streak across the map. */
const ACROSS_DATE_LINE = new Set(['RU', 'FJ']);

const round = (degrees: number) => Math.round(degrees * 10) / 10;

const redraw = (ring: Ring, code: string): Ring =>
  ring.map(([lon = 0, lat = 0]) => [
    round(lon < 0 && ACROSS_DATE_LINE.has(code) ? lon + 360 : lon),
    round(lat),
  ]);

/** GeoJSON in which each country is named by its two-letter code. */
export function buildCountryShapes(): string {
  const atlas: Topology = createRequire(import.meta.url)('world-atlas/countries-110m.json');
  const { countries } = atlas.objects;
  if (countries?.type !== 'GeometryCollection') throw new Error('The atlas holds no countries');

  const features = feature(atlas, countries).features.flatMap(({ id, properties, geometry }) => {
    if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return [];
    const name = properties && 'name' in properties ? String(properties.name) : '';
    const code =
      worldCountries.find((country) => country.ccn3 === id || country.name.common === name)?.cca2 ??
      name;
    if (code === ANTARCTICA) return [];
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const coordinates = polygons.map((rings) => rings.map((ring) => redraw(ring, code)));
    return {
      type: 'Feature',
      properties: { name: code },
      geometry: { type: 'MultiPolygon', coordinates },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}
