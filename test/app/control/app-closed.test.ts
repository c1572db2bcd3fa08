import { describe, expect, test } from 'vitest';
import { activateProfile, activeProfileOf } from '../../../src/app/control/profiles';
import { WATCH_STEP_BYTES } from '../../../src/filter/decider';
import { wifiNetworkId } from '../../../src/model/network';
import { MEGABYTE } from '../../../src/model/quantities';
import { CHAT, GAME, startTestApp } from '../../support/test-app';

const HOME = { type: 'wifi', ssid: 'Home' };
const CELLULAR = { type: 'cellular', ssid: null };
const FILM = { appId: CHAT, domain: 'chat.example', bytesIn: 500 * MEGABYTE };
const WORK = { id: 'work', name: 'Work', appPolicy: { [GAME]: 'deny' } };
const CHAT_CAP = {
  id: 'cap',
  scope: 'app',
  targetId: CHAT,
  capBytes: 10 * MEGABYTE,
  period: 'day',
};

const silenceSocial = (start, end, days = [0, 1, 2, 3, 4, 5, 6]) => ({
  schedules: [{ id: 'night', days, start, end, action: 'silenceGroup', targetId: 'social' }],
});

/** After `lastAct` no code of the app runs: the filter has only the files that were left for it. */
async function closeAppWith(setup, { state = {}, isPro = true, lastAct = (_) => {} } = {}) {
  const { app, phone, reaches, reopen } = await startTestApp({ setup, phone: state });
  await app.changeInstall({ isPro });
  await lastAct(app);
  // Nothing tells the filter that time has passed, either.
  const setClock = (time) => phone.set({ frozenAt: Date.parse(time) });
  async function silencedAt(...times) {
    const answers = [];
    for (const time of times) {
      setClock(time);
      answers.push(!(await reaches('www.instagram.com')));
    }
    return answers;
  }
  return {
    phone,
    reopen,
    setClock,
    silencedAt,
    chats: (megabytes = 0) => reaches('chat.example', { bytesIn: megabytes * MEGABYTE }),
    plays: () => reaches('game.example', { appId: GAME }),
    told: () => phone.state.notifications.map(({ from, title }) => `${from}: ${title}`),
  };
}

describe('a schedule', () => {
  test('starts and ends on the minute, weeks later too', async () => {
    const { silencedAt } = await closeAppWith(silenceSocial('22:00', '06:00', [5]));
    expect(
      await silencedAt(
        '2027-04-16T21:59Z',
        '2027-04-16T22:00Z',
        '2027-04-17T05:59Z',
        '2027-04-17T06:00Z',
        '2027-04-17T23:00Z',
      ),
    ).toEqual([false, true, true, false, false]);
  });

  test('switches the profile there and back, with one notification each', async () => {
    const schedules = [
      { id: 's', days: [1], start: '13:00', end: '17:00', action: 'profile', targetId: 'work' },
    ];
    const { setClock, plays, told } = await closeAppWith({ profiles: [WORK], schedules });
    setClock('2027-03-01T13:00Z');
    expect([await plays(), await plays()]).toEqual([false, false]);
    setClock('2027-03-01T17:00Z');
    expect(await plays()).toBe(true);
    expect(told()).toEqual(['filter: Work profile is on', 'filter: Default profile is on']);
  });

  test('stops a stream that began before it', async () => {
    const { phone, setClock } = await closeAppWith(silenceSocial('22:00', '06:00'));
    const stream = { appId: CHAT, domain: 'tiktokcdn.com', bytesIn: 50 * MEGABYTE };
    const arrived = await phone.download(
      stream,
      (bytes) => bytes === 3 * MEGABYTE && setClock('2027-03-01T22:00Z'),
    );
    expect(arrived).toBe(3 * MEGABYTE);
  });

  test('follows a clock that is set back', async () => {
    const { silencedAt } = await closeAppWith(silenceSocial('22:00', '06:00'));
    expect(await silencedAt('2027-03-01T23:00Z', '2027-03-01T20:00Z', '2026-12-24T23:00Z')).toEqual(
      [true, false, true],
    );
  });

  test('follows a change of time zone', async () => {
    const { phone, silencedAt } = await closeAppWith(silenceSocial('22:00', '06:00'));
    expect(await silencedAt('2027-03-01T16:15Z')).toEqual([false]);
    phone.set({ timeZone: 'Asia/Kathmandu' });
    expect(await silencedAt('2027-03-01T16:14Z', '2027-03-01T16:15Z')).toEqual([false, true]);
  });
});

describe('daylight saving', () => {
  const inBerlin = { state: { timeZone: 'Europe/Berlin' } };

  test.each([
    ['short', '2027-03-27T22:00+01:00', '2027-03-28T05:59+02:00', '2027-03-28T06:00+02:00'],
    ['long', '2027-10-30T22:00+02:00', '2027-10-31T05:59+01:00', '2027-10-31T06:00+01:00'],
  ])('the %s night ends at 06:00 on the wall', async (_, ...times) => {
    const { silencedAt } = await closeAppWith(silenceSocial('22:00', '06:00'), inBerlin);
    expect(await silencedAt(...times)).toEqual([true, true, false]);
  });

  test('a window whose start is skipped begins when the clock lands in it', async () => {
    const { silencedAt } = await closeAppWith(silenceSocial('02:30', '04:00'), inBerlin);
    expect(await silencedAt('2027-03-28T01:59+01:00', '2027-03-28T03:00+02:00')).toEqual([
      false,
      true,
    ]);
  });

  test('a window in the repeated hour holds both times', async () => {
    const { silencedAt } = await closeAppWith(silenceSocial('02:00', '02:30'), inBerlin);
    expect(
      await silencedAt(
        '2027-10-31T02:15+02:00',
        '2027-10-31T02:45+02:00',
        '2027-10-31T02:15+01:00',
      ),
    ).toEqual([true, false, true]);
  });

  test('a daily cap lasts all of a 25-hour day', async () => {
    const { setClock, chats } = await closeAppWith({ limits: [CHAT_CAP] }, inBerlin);
    setClock('2027-10-31T00:00+02:00');
    await chats(10);
    setClock('2027-10-31T23:59+01:00');
    expect(await chats()).toBe(false);
    setClock('2027-11-01T00:00+01:00');
    expect(await chats()).toBe(true);
  });
});

describe('a cap', () => {
  test('warns, is reached and resets, with one notification each', async () => {
    const { setClock, chats, plays, told } = await closeAppWith({ limits: [CHAT_CAP] });
    expect([await chats(8), await chats(1), await chats(1)]).toEqual([true, true, true]);
    expect([await chats(), await chats(), await plays()]).toEqual([false, false, true]);
    setClock('2027-03-02T00:00Z');
    expect([await chats(), await chats()]).toEqual([true, true]);
    expect(told()).toEqual([
      expect.stringMatching(/^filter: .*data limit warning/),
      expect.stringMatching(/^filter: .*data limit reached/),
      expect.stringMatching(/^filter: .*under the data limit again/),
    ]);
  });

  test('stops a long download', async () => {
    const { phone, chats } = await closeAppWith({ limits: [CHAT_CAP] });
    await chats(4);
    expect(await phone.download(FILM)).toBe(6 * MEGABYTE);
  });

  test('with billing day 31 resets on the last day of April', async () => {
    const { setClock, chats } = await closeAppWith(
      { limits: [{ ...CHAT_CAP, period: 'month', resetDay: 31 }] },
      { isPro: false },
    );
    setClock('2027-03-31T08:00Z');
    await chats(10);
    setClock('2027-04-29T23:59Z');
    expect(await chats()).toBe(false);
    setClock('2027-04-30T00:00Z');
    expect(await chats()).toBe(true);
  });

  test('is still reached after the clock was set to tomorrow and back', async () => {
    const { phone, setClock, chats } = await closeAppWith({ limits: [CHAT_CAP] });
    await chats(10);
    setClock('2027-03-02T12:00Z');
    expect(await chats()).toBe(true);
    setClock('2027-03-01T12:05Z');
    // The first connection makes the filter look the day up again, and is stopped at its next check.
    expect(await phone.download(FILM)).toBe(WATCH_STEP_BYTES);
    expect(await chats()).toBe(false);
  });

  test('resets at midnight where the phone now is', async () => {
    const { phone, setClock, chats } = await closeAppWith({ limits: [CHAT_CAP] });
    await chats(10);
    phone.set({ timeZone: 'America/Los_Angeles' });
    setClock('2027-03-01T23:59-08:00');
    expect(await chats()).toBe(false);
    setClock('2027-03-02T00:00-08:00');
    expect(await chats()).toBe(true);
  });
});

describe('a profile', () => {
  test('chosen by hand lapses on leaving its network, and does not return with it', async () => {
    const { phone, plays, told, reopen } = await closeAppWith(
      { profiles: [WORK] },
      { state: { nameConsent: 'granted' }, lastAct: (app) => activateProfile(app, 'work') },
    );
    expect(await plays()).toBe(false);
    await phone.join(CELLULAR);
    expect(await plays()).toBe(true);
    await phone.join(HOME);
    expect(await plays()).toBe(true);
    expect(activeProfileOf((await reopen()).state).id).toBe('default');
    expect(told()).toEqual(['app: Work profile is on', 'filter: Default profile is on']);
  });

  test.each([true, false])(
    'of a Wi-Fi applies if iOS gives the filter its name: %s',
    async (filterReadsNames) => {
      const networks = [
        { id: wifiNetworkId('Office'), label: 'Office', type: 'wifi', profileId: 'work' },
      ];
      const state = { nameConsent: 'granted', filterReadsNames };
      const { phone, plays, reopen } = await closeAppWith(
        { profiles: [WORK], networks },
        { state },
      );
      await phone.join({ type: 'wifi', ssid: 'Office' });
      expect(await plays()).toBe(!filterReadsNames);
      await reopen();
      expect(await plays()).toBe(false);
      await phone.join({ type: 'wifi', ssid: null });
      expect(await plays()).toBe(true);
    },
  );
});

test('the end of the trial pauses paid rules, and leaves free ones', async () => {
  const setup = {
    ...silenceSocial('00:00', '00:00'),
    limits: [{ ...CHAT_CAP, targetId: GAME, period: 'week' }],
  };
  const { phone, silencedAt, plays } = await closeAppWith(setup, { isPro: false });
  await phone.connect([{ appId: GAME, domain: 'game.example', bytesIn: 10 * MEGABYTE }]);
  expect(await silencedAt('2027-03-02T11:59Z', '2027-03-02T12:00Z')).toEqual([true, false]);
  expect(await plays()).toBe(false);
});
