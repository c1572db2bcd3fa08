import { readFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

export function buildAppIcon(): Uint8Array {
  const drawing = readFileSync(new URL('../assets/icon.svg', import.meta.url));
  return new Resvg(drawing, { font: { loadSystemFonts: false } }).render().asPng();
}
