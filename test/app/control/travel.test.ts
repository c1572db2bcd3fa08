import { expect, test } from 'vitest';
import { catchUp } from '../../../src/app/catch-up';
import { activateProfile } from '../../../src/app/control/profiles';
import { proposeTravel, startTravel } from '../../../src/app/control/travel';
import { SAFARI_ID } from '../../../src/catalog/apps';
import { wifiNetworkId } from '../../../src/model/network';
import { saveProfile } from '../../../src/policy/edits/profiles';
import { endTravel } from '../../../src/policy/edits/travel';
import { profileOf } from '../../../src/policy/profiles';
import { CHAT, GAME, startTestApp } from '../../support/test-app';

const CELLULAR = { type: 'cellular', ssid: null };
const HOTSPOT = { type: 'hotspot', ssid: 'Pocket router' };
const HOTEL = { type: 'wifi', ssid: 'Hotel' };
const OFFICE = { type: 'wifi', ssid: 'Office' };
const PLAN = {
  silencedAppIds: [GAME],
  cap: { capBytes: 1000, period: 'day', resetDay: 1 },
  includesWifi: true,
};

const startAtHome = () =>
  startTestApp({
    phone: { nameConsent: 'granted', filterReadsNames: true },
    setup: {
      profiles: [
        { id: 'work', name: 'Work' },
        {
          id: 'travel',
          name: 'Travel',
          appPolicy: { [GAME]: 'allow', 'net.example.radio': 'deny' },
        },
      ],
      networks: [
        { id: 'cellular', label: 'Cellular', type: 'cellular', profileId: 'work' },
        { id: wifiNetworkId('Office'), label: 'Office', type: 'wifi', profileId: 'work' },
      ],
      hotspotProfileId: 'work',
    },
  });

test('proposes the heaviest apps on mobile networks, but no browser or system service', async () => {
  const { app, phone, reaches } = await startTestApp();
  const use = (appId, bytesIn) => reaches('cdn.example', { appId, bytesIn });
  await use(CHAT, 90_000);
  await catchUp(app);
  expect(await proposeTravel(app)).toMatchObject({
    proposedAppIds: [CHAT],
    isFromMobileNetworks: false,
  });

  await phone.join(CELLULAR);
  await use(SAFARI_ID, 5000);
  await use('com.apple.apsd', 5000);
  await use(CHAT, 100);
  await phone.join(HOTSPOT);
  await use(GAME, 4000);
  await catchUp(app);
  expect(await proposeTravel(app)).toMatchObject({
    apps: [{ id: SAFARI_ID }, { id: GAME }, { id: CHAT, bytes: 100 }],
    proposedAppIds: [GAME],
    isFromMobileNetworks: true,
  });
});

test.each([true, false])(
  'holds from network to network, on Wi-Fi too: %s',
  async (includesWifi) => {
    const { app, phone, reaches } = await startAtHome();
    await startTravel(app, { ...PLAN, includesWifi });
    const silenced = [];
    for (const network of [CELLULAR, HOTEL, HOTSPOT, OFFICE, CELLULAR]) {
      await phone.join(network);
      silenced.push(!(await reaches('game.example', { appId: GAME })));
    }
    expect(silenced).toEqual([true, includesWifi, true, false, true]);
  },
);

test('caps cellular data alone', async () => {
  const { app, phone, reaches } = await startAtHome();
  await startTravel(app, PLAN);
  await phone.join(CELLULAR);
  await reaches('chat.example', { bytesIn: 1000 });
  expect(await reaches('chat.example')).toBe(false);
  await phone.join(HOTEL);
  expect(await reaches('chat.example')).toBe(true);
  await phone.join(CELLULAR);
  expect(await reaches('chat.example')).toBe(false);
});

test('takes over from a manual choice, with one notification', async () => {
  const { app, phone } = await startAtHome();
  await activateProfile(app, 'work');
  await startTravel(app, PLAN);
  await phone.join(CELLULAR);
  expect(phone.state.notifications.map(({ title }) => title)).toEqual([
    'Work profile is on',
    'Travel profile is on',
  ]);
});

test('turning it off restores the setup, after a change of plan and a restart too', async () => {
  const { app, reopen } = await startAtHome();
  const before = app.state.setup;
  await startTravel(app, PLAN);
  await startTravel(app, { ...PLAN, silencedAppIds: [GAME, CHAT] });
  const reopened = await reopen();
  await reopened.edit(endTravel);
  expect(reopened.state.setup).toEqual(before);
});

test('turning it off keeps what was added to the Travel profile on the way', async () => {
  const { app } = await startTestApp();
  await startTravel(app, PLAN);
  const travel = profileOf(app.state.setup, 'travel');
  await app.edit(saveProfile({ ...travel, appPolicy: { ...travel.appPolicy, [CHAT]: 'deny' } }));
  await app.edit(endTravel);
  expect(profileOf(app.state.setup, 'travel').appPolicy).toEqual({ [CHAT]: 'deny' });
});
