// Builds everything under generated/. `npm ci` runs it.
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildAppIcon } from './app-icon';
import { buildCatalogVersion } from './catalog-version';
import { buildChartPage } from './chart-page/build';
import { buildCountryNames, buildCountryTable } from './countries';
import { buildEnglishWords } from './english-words';
import { buildLicences } from './licences';
import {
  buildFullIndex,
  buildSuffixIndex,
  buildSuffixRules,
  buildTop50Index,
} from './list-indexes';

const BUILDERS: Record<string, () => string | Uint8Array> = {
  'catalog-version.json': buildCatalogVersion,
  'chart-page.json': buildChartPage,
  'countries.bin': buildCountryTable,
  'country-names.json': buildCountryNames,
  'english-words.json': buildEnglishWords,
  'full.bin': buildFullIndex,
  'suffix-rules.json': buildSuffixRules,
  'icon.png': buildAppIcon,
  'licences.json': buildLicences,
  'suffixes.bin': buildSuffixIndex,
  'top50.bin': buildTop50Index,
};

const folder = new URL('../generated/', import.meta.url);
mkdirSync(folder, { recursive: true });
for (const [file, build] of Object.entries(BUILDERS)) writeFileSync(new URL(file, folder), build());
