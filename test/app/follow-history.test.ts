import { expect, test } from 'vitest';
import { followHistory } from '../../src/app/follow-history';
import { readFilterState } from '../../src/filter/filter-state';
import { FILTER_STATE_PATH, listSegments, segmentPath } from '../../src/filter/shared-files';
import { overview } from '../../src/history/queries/dashboard';
import { wholeScope } from '../../src/history/scope';
import { encodeText } from '../../src/model/text';
import { DAY } from '../../src/model/time';
import { changeApp } from '../../src/policy/edits/apps';
import { CHAT, START, startTestApp, storedFlows } from '../support/test-app';

test('bytes whose log was dropped for lack of room come back from the ledger, once', async () => {
  const { app, phone, reaches } = await startTestApp();
  await reaches('example.net', { bytesIn: 700 });
  await phone.setTime(START + DAY);
  await reaches('example.net', { bytesIn: 50 });
  await phone.files.remove(segmentPath((await listSegments(phone.files))[0]));
  const state = { ...(await readFilterState(phone.files)), evictedSegments: 1 };
  await phone.files.replace(FILTER_STATE_PATH, encodeText(JSON.stringify(state)));

  await followHistory(app);
  await followHistory(app);
  expect(await overview(await app.history(), wholeScope())).toMatchObject({ bytes: 750 });
});

test('marking an app as a browser sorts its past traffic anew', async () => {
  const { app, reaches } = await startTestApp();
  await reaches('www.example.com');
  expect(await storedFlows(app)).toMatchObject([{ category: 'firstParty' }]);
  await app.edit(changeApp(CHAT, { isBrowser: true }));
  expect(await storedFlows(app)).toMatchObject([{ category: 'unknown' }]);
});
