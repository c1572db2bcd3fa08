import { expect, test } from 'vitest';
import { followPhone } from '../../src/app/catch-up';
import { wifiNetworkId } from '../../src/model/network';
import { CHAT, startTestApp, storedFlows } from '../support/test-app';

const OFFICE = { type: 'wifi', ssid: 'Office' };
const setup = {
  profiles: [{ id: 'work', name: 'Work', appPolicy: { [CHAT]: 'deny' } }],
  networks: [{ id: wifiNetworkId('Office'), label: 'Office', type: 'wifi', profileId: 'work' }],
};

test('the open app names the Wi-Fi for the filter, and the next Wi-Fi does not inherit it', async () => {
  const { app, phone, reaches } = await startTestApp({ setup, phone: { nameConsent: 'granted' } });
  await phone.join(OFFICE);
  expect(await reaches('example.net')).toBe(true);
  await followPhone(app);
  expect(await reaches('example.net')).toBe(false);
  await phone.join({ type: 'wifi', ssid: 'Café' });
  expect(await reaches('example.net')).toBe(true);
  const networks = (await storedFlows(app)).map(({ networkId }) => networkId);
  expect(networks).toEqual(['unnamed-wifi', wifiNetworkId('Office'), 'unnamed-wifi']);
  expect(app.state.setup.networks.map(({ label }) => label)).toContain('Café');
});

test('learning the name of the current Wi-Fi does not end a manual choice', async () => {
  const { app, phone, reaches, reopen } = await startTestApp({ setup, phone: { network: OFFICE } });
  const manualProfile = { profileId: 'travel', joinedAt: app.state.findings.network.joinedAt };
  await app.changeInstall({ overrides: { ...app.state.install.overrides, manualProfile } });
  phone.set({ nameConsent: 'granted' });
  expect((await reopen()).state.findings.network.id).toBe(wifiNetworkId('Office'));
  expect(await reaches('example.net')).toBe(true);
});
