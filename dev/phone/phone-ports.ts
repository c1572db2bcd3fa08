import type { ComposeOutcome, Mail } from '../../src/app/account/feedback';
import type { FilterControl, NetworkInfo, Notifications, SafariBlocker } from '../../src/app/ports';
import type { SimulatedPhone } from './simulated-phone';
import { simulatedStore } from './simulated-store';

/** iOS asks only once. */
function ask(phone: SimulatedPhone, consent: 'nameConsent' | 'notificationConsent') {
  if (phone.state[consent] === 'undecided') phone.set({ [consent]: phone.state.consentAnswer });
  return phone.state[consent];
}

const filterOf = (phone: SimulatedPhone): FilterControl => ({
  permission: async () => phone.state.permission,
  async enable() {
    phone.set({ permission: phone.state.permissionAnswer, isFilterStopped: false });
    await phone.join();
    return phone.state.permission;
  },
  wake: () => phone.wakeFilter(),
});

const networkOf = (phone: SimulatedPhone): NetworkInfo => ({
  async current() {
    const { network, nameConsent, isOffline } = phone.state;
    if (isOffline) return null;
    return nameConsent === 'granted' ? network : { ...network, ssid: null };
  },
  onChange: (listener) =>
    phone.store.subscribe((state, before) => {
      if (state.network !== before.network || state.isOffline !== before.isOffline) listener();
    }),
  nameConsent: async () => phone.state.nameConsent,
  requestNameConsent: async () => ask(phone, 'nameConsent'),
});

function notificationsOf(phone: SimulatedPhone): Notifications {
  const allBut = (id: string) => phone.state.scheduled.filter((notice) => notice.id !== id);
  return {
    consent: async () => phone.state.notificationConsent,
    requestConsent: async () => ask(phone, 'notificationConsent'),
    post: async (notice) => phone.notify('app', notice),
    schedule: async (id, at, notice) =>
      phone.set({ scheduled: [...allBut(id), { ...notice, id, at }] }),
    cancel: async (id) => phone.set({ scheduled: allBut(id) }),
  };
}

const safariOf = (phone: SimulatedPhone): SafariBlocker => ({
  isEnabled: async () => phone.state.isSafariBlockerOn,
  reload: async () => {},
  // As if the user went to Settings and turned it on.
  openSettings: async () => phone.set({ isSafariBlockerOn: true }),
});

const fetchOf =
  (phone: SimulatedPhone): typeof fetch =>
  (...request) =>
    phone.state.isOffline ? Promise.reject(new TypeError('Offline')) : fetch(...request);

/** The ports through which the app meets the simulated phone. */
export const phonePorts = (phone: SimulatedPhone) => ({
  clock: phone.clock,
  files: phone.files,
  filter: filterOf(phone),
  network: networkOf(phone),
  notifications: notificationsOf(phone),
  safari: safariOf(phone),
  entitlements: simulatedStore(phone),
  // As if the user sent it as it is.
  async composeMail(mail: Mail): Promise<ComposeOutcome> {
    phone.set({ composedMails: [...phone.state.composedMails, mail] });
    return 'sent';
  },
  region: () => phone.state.region,
  uses24HourClock: () => phone.state.uses24HourClock,
  fetch: fetchOf(phone),
  sha256: async (bytes: Uint8Array) =>
    new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes))),
  // As if the user allowed everything there.
  openSettings: async () => phone.set({ nameConsent: 'granted', notificationConsent: 'granted' }),
});
