// The limits that a file within its size can still pass. try-limits.ts tries all at full size.
import { expect, test } from 'vitest';
import { importReport, MAX_REPORT_ROUTES } from '../../src/history/reports/import';
import { listReports } from '../../src/history/reports/reports';
import { MAX_DOMAINS, setupSchema } from '../../src/model/setup';
import { readBackup } from '../../src/policy/backup';
import { pickedFile, record, testHistory, times } from '../history/support';

test.each(['[', '{},'])('a backup of a million times %s is refused unparsed', async (piece) => {
  const file = pickedFile(`{"version":1,"apps":[${piece.repeat(1_000_000)}{}]}`);
  await expect(readBackup(file)).rejects.toThrow('more entries than a backup can');
});

test('of many bad entries, only the first is described', () => {
  const groups = times(3, (at) => ({
    id: `${at}`,
    name: 'G',
    domains: times(MAX_DOMAINS, String),
  }));
  expect(setupSchema.safeParse({ version: 1, groups }).error.issues).toMatchObject([
    { path: ['groups', 0, 'domains', 0] },
  ]);
});

test('a report with too many destinations leaves nothing', { timeout: 300_000 }, async () => {
  const { history } = await testHistory();
  const file = pickedFile(times(MAX_REPORT_ROUTES + 1, (at) => record(`h${at}.example`)));
  await expect(importReport(history, file)).rejects.toThrow('up to 200,000 destinations');
  expect(await listReports(history)).toEqual([]);
});
