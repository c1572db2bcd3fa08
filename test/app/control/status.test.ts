import { describe, expect, test } from 'vitest';
import { followPhone } from '../../../src/app/catch-up';
import { isGroupBlocked, openListFile } from '../../../src/app/control/groups';
import { limitStatusOf, usedThisPeriod } from '../../../src/app/control/limits';
import {
  activateProfile,
  activeProfileOf,
  nextSwitchOf,
  returnToAutomatic,
} from '../../../src/app/control/profiles';
import { scheduleStatusOf } from '../../../src/app/control/schedules';
import { limitSchema } from '../../../src/model/setup';
import { dayOfDate, HOUR } from '../../../src/model/time';
import { removeLimit, saveLimit } from '../../../src/policy/edits/limits';
import { removeProfile } from '../../../src/policy/edits/profiles';
import { CHAT, START, startTestApp } from '../../support/test-app';

const WORK = { id: 'work', name: 'Work', blockedGroupIds: ['social'] };
const OFFICE_HOURS = {
  id: 'hours',
  days: [1, 2],
  start: '09:00',
  end: '17:00',
  action: 'profile',
  targetId: 'work',
  enabled: true,
};

const toldBy = (phone) => phone.state.notifications.map(({ from, title }) => `${from}: ${title}`);

describe('profiles', () => {
  test('each switch is announced once, and choosing the active profile not at all', async () => {
    const { app, phone } = await startTestApp({ setup: { profiles: [WORK] } });
    await activateProfile(app, 'default');
    await activateProfile(app, 'work');
    await activateProfile(app, 'work');
    await returnToAutomatic(app);
    await followPhone(app);
    expect(toldBy(phone)).toEqual(['app: Work profile is on', 'filter: Default profile is on']);
  });

  test('a choice made just after a change of network holds on the new one', async () => {
    const { app, phone, reaches } = await startTestApp({ setup: { profiles: [WORK] } });
    await phone.join({ type: 'cellular', ssid: null });
    await activateProfile(app, 'work');
    expect(await reaches('x.com')).toBe(false);
  });

  test('a choice outlasts learning the name of its Wi-Fi', async () => {
    const { app, phone, reopen } = await startTestApp({ setup: { profiles: [WORK] } });
    await activateProfile(app, 'work');
    phone.set({ nameConsent: 'granted' });
    const { state } = await reopen();
    expect(state.setup.networks.map(({ label }) => label)).toContain('Home');
    expect(activeProfileOf(state)).toEqual({ id: 'work', chosenBy: 'manualProfile' });
  });

  test('deleting the chosen profile falls back to Default', async () => {
    const { app, reaches } = await startTestApp({ setup: { profiles: [WORK] } });
    await activateProfile(app, 'work');
    await app.edit(removeProfile('work'));
    expect(activeProfileOf(app.state)).toEqual({ id: 'default', chosenBy: 'defaultProfile' });
    expect(await reaches('x.com')).toBe(true);
  });

  test('a scheduled profile lasts until its window or the trial ends', async () => {
    const { app, phone } = await startTestApp({
      setup: { profiles: [WORK], schedules: [OFFICE_HOURS] },
    });
    expect(nextSwitchOf(app.state)).toMatchObject({
      id: 'default',
      moment: { at: START + 5 * HOUR },
    });
    await phone.setTime(START + 22 * HOUR);
    await followPhone(app);
    expect(nextSwitchOf(app.state).moment.at).toBe(START + 24 * HOUR);
  });

  test('a schedule and its groups yield to a manual choice', async () => {
    const { app } = await startTestApp({ setup: { profiles: [WORK], schedules: [OFFICE_HOURS] } });
    const standing = () => [
      scheduleStatusOf(app.state, OFFICE_HOURS).kind,
      isGroupBlocked(app.state, 'social'),
    ];
    expect(standing()).toEqual(['running', true]);
    await activateProfile(app, 'travel');
    expect(standing()).toEqual(['outranked', false]);
    expect(nextSwitchOf(app.state)).toBeUndefined();
  });
});

describe('limits', () => {
  const limit = limitSchema.parse({
    id: 'l',
    scope: 'device',
    capBytes: 1000,
    period: 'month',
    resetDay: 20,
  });

  test('a new one starts from what the period has used, without local traffic', async () => {
    const { app, reaches } = await startTestApp();
    await reaches('chat.example', { bytesIn: 700, bytesOut: 100 });
    await reaches('printer.example', { ip: '192.168.1.9', bytesOut: 5000 });
    expect(await usedThisPeriod(app, limit)).toBe(800);
    await app.edit(saveLimit(limit));
    await followPhone(app);
    expect(limitStatusOf(app.state, limit)).toEqual({
      kind: 'warning',
      usedBytes: 800,
      resetsOn: dayOfDate(new Date('2027-03-20')),
    });
  });

  test.each([
    ['raising', saveLimit({ ...limit, capBytes: 5000 })],
    ['deleting', removeLimit(limit.id)],
  ])('%s one frees traffic at once', async (_, edit) => {
    const { app, reaches } = await startTestApp({ setup: { limits: [limit] } });
    await reaches('chat.example', { bytesIn: 1000 });
    expect([await reaches('chat.example'), await reaches('captive.apple.com')]).toEqual([
      false,
      true,
    ]);
    await app.edit(edit);
    expect(await reaches('chat.example')).toBe(true);
  });

  test('one that names a profile counts while it waits for it', async () => {
    const inTravel = { ...limit, scope: 'app', targetId: CHAT, profileId: 'travel' };
    const { app, reaches } = await startTestApp({ setup: { limits: [inTravel] } });
    await reaches('chat.example', { bytesIn: 1000 });
    await followPhone(app);
    expect(limitStatusOf(app.state, inTravel)).toMatchObject({ kind: 'waiting', usedBytes: 1000 });
    await activateProfile(app, 'travel');
    expect(limitStatusOf(app.state, inTravel).kind).toBe('reached');
  });
});

test('an oversized list is refused before it is read', async () => {
  const file = { name: 'film.mov', size: 4e9, read: () => expect.unreachable() };
  const { app } = await startTestApp({ ports: { pickFile: async () => file } });
  await expect(openListFile(app)).rejects.toThrow('2 MB at most');
});
