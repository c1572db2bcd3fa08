import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';
import { buildCountryShapes } from './country-shapes';

const STYLE =
  'html,body{height:100%;margin:0;overflow:hidden;-webkit-user-select:none;user-select:none}';

function bundleScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [fileURLToPath(new URL('page/main.ts', import.meta.url))],
    define: {
      COUNTRY_SHAPES: JSON.stringify(buildCountryShapes()),
      'process.env.NODE_ENV': '"production"',
    },
    bundle: true,
    minify: true,
    target: 'safari18',
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** One HTML string. Its policy lets its own script run, and lets nothing be loaded. */
export function buildChartPage(): string {
  const script = bundleScript();
  const digest = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${digest}'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'`;
  const html = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Chart</title>
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width,initial-scale=1">
<style>${STYLE}</style><body><script>${script}</script></body></html>`;
  return JSON.stringify({ html });
}
