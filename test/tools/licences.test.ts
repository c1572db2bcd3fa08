import { expect, test } from 'vitest';
import { dependencies } from '../../package.json';
import { textOfNotice } from '../../src/model/licences';
import { buildLicences } from '../../tools/licences';

const { data, software, paragraphs } = JSON.parse(buildLicences());
const names = software.map(({ name }) => name);
const noticeOf = (name) =>
  [...data, ...software]
    .find((credit) => credit.name === name)
    .notices.map((notice) => textOfNotice(notice, paragraphs))
    .join();

test('what ships is credited, with its own dependencies, and tools are not', () => {
  const shipped = [...Object.keys(dependencies), 'tldts-core', 'echarts', 'zrender'];
  expect(names).toEqual(expect.arrayContaining(shipped));
  expect(names.filter((name) => ['vitest', 'fastify', 'world-atlas'].includes(name))).toEqual([]);
});

test('no package and no paragraph stands twice', () => {
  expect(new Set(names).size).toBe(names.length);
  expect(new Set(paragraphs).size).toBe(paragraphs.length);
});

test.each([
  ['react', 'Meta Platforms'],
  ['echarts', 'The Apache Software Foundation'],
  ['IP Geolocation by DB-IP', 'db-ip.com'],
  ['World Countries', 'Open Database License'],
  ['SCOWL', 'Kevin Atkinson'],
])('%s comes with its own notice', (name, words) => {
  expect(noticeOf(name)).toContain(words);
});
