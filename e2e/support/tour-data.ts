import type { Page } from '@playwright/test';
import { MEGABYTE } from '../../src/model/quantities';
import { DAY } from '../../src/model/time';
import { reportText } from '../../test/support/user-files';
import { closePanel, openPanel, phoneOf, START } from './steps';

/** An app, and a host that it contacts. `name` also names a Wi-Fi network, a profile and a group. */
export interface Subject {
  appId: string;
  name: string;
  host: string;
  ip: string;
}

const TRACKER = 'ad.doubleclick.net';

export const PLAIN_SUBJECTS: Subject[] = ['Harbour', 'Orchard', 'Lantern', 'Meadow'].map(
  (name, at) => ({
    appId: `example.${name.toLowerCase()}.app`,
    name,
    host: `api.${name.toLowerCase()}.example`,
    ip: `3.80.1.${at + 1}`,
  }),
);

function setupFor(subjects: Subject[]) {
  const [first] = subjects;
  const domains = [first.host, ...['a', 'b', 'c', 'd'].map((label) => `${label}.example`)];
  return {
    version: 1,
    allowlist: [`allowed.${first.host}`],
    domainBlocks: [{ id: 'b', domain: `blocked.${first.host}`, scope: 'mobileOnly' }],
    apps: subjects.map(({ appId, name }, at) => ({ id: appId, name, isBrowser: at > 1 })),
    groups: subjects.map(({ appId, name }, at) => ({
      id: `g${at}`,
      name,
      domains,
      appIds: [appId],
    })),
    profiles: subjects.map(({ appId, name }, at) => ({
      id: `p${at}`,
      name,
      appPolicy: { [appId]: 'deny' },
      blockedGroupIds: [`g${at}`],
    })),
    limits: [
      { id: 'l', scope: 'app', targetId: first.appId, capBytes: 1000 * MEGABYTE, period: 'month' },
    ],
    schedules: [
      { id: 's', days: [5], start: '22:00', end: '06:00', action: 'silenceGroup', targetId: 'g0' },
    ],
    travel: { includesWifi: false },
  };
}

async function share(page: Page, name: string, text: string) {
  await openPanel(page);
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Share a file with the app' }).click();
  await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  await closePanel(page);
}

/** Gives every screen something to show: a week of traffic, a report, and rules of each kind. */
export async function fillApp(page: Page, subjects: Subject[]) {
  const phone = phoneOf(page);
  const contactOf = ({ appId, host, ip }) => ({ appId, domain: host, ip });
  const beforeTheWeek = Date.parse(START) - 9 * DAY;
  await phone.connect(subjects.map((each) => ({ ...contactOf(each), startedAt: beforeTheWeek })));
  await phone.loadSample(7, 150);

  await share(page, 'backup.json', JSON.stringify(setupFor(subjects)));
  await page.getByRole('button', { name: 'Replace' }).click();
  await phone.set({ nameConsent: 'granted', filterReadsNames: true });
  // The first comes last and moves the most, which puts it at the top of every list.
  for (const [at, subject] of [...subjects.entries()].reverse()) {
    await phone.join('wifi', subject.name);
    await phone.connect([
      { appId: subject.appId, domain: TRACKER },
      { ...contactOf(subject), bytesIn: (900 - at) * MEGABYTE },
    ]);
  }

  await share(page, 'week.ndjson', reportText(subjects.map(({ appId, host }) => [appId, host, 3])));
  await page.getByRole('button', { name: 'See who your apps talk to' }).click();
  await page.getByRole('button', { name: 'Source: Report' }).click();
  await page.getByRole('radio', { name: 'Live traffic' }).click();
}
