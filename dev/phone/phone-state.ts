import type { PurchaseOutcome } from '../../src/app/account/entitlements';
import type { Mail } from '../../src/app/account/feedback';
import type { Consent, FilterPermission } from '../../src/app/ports';
import type { Notice } from '../../src/filter/snapshot';
import type { NetworkType } from '../../src/model/network';

/** All that the simulated phone remembers, as plain JSON. */
export interface PhoneState {
  /** Added to the real time, unless the clock stands still at `frozenAt`. */
  clockShift: number;
  frozenAt: number | null;
  timeZone: string;
  region: string | null;
  uses24HourClock: boolean;
  permission: FilterPermission;
  /** What comes of the next request to turn the filter on. */
  permissionAnswer: Exclude<FilterPermission, 'off'>;
  /** The extensions have died, though iOS still calls the filter enabled. */
  isFilterStopped: boolean;
  network: { type: NetworkType; ssid: string | null };
  isOffline: boolean;
  nameConsent: Consent;
  /** Whether iOS gives the Wi-Fi's name to the filter as well as to the open app. */
  filterReadsNames: boolean;
  notificationConsent: Consent;
  /** What the user answers when iOS asks about location or notifications. */
  consentAnswer: Exclude<Consent, 'undecided'>;
  /** Oldest first. */
  notifications: (Notice & { at: number; from: 'app' | 'filter' })[];
  scheduled: (Notice & { id: string; at: number })[];
  isSafariBlockerOn: boolean;
  /** What the store knows of the unlock. Only restoring finds one that was bought `elsewhere`. */
  purchase: 'none' | 'pending' | 'owned' | 'elsewhere' | 'refunded';
  purchaseAnswer: PurchaseOutcome;
  /** What was sent from the mail composer, oldest first. */
  composedMails: Mail[];
}

export const initialPhoneState = (): PhoneState => ({
  clockShift: 0,
  frozenAt: null,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  region: new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).maximize().region ?? null,
  uses24HourClock: !Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
  permission: 'off',
  permissionAnswer: 'on',
  isFilterStopped: false,
  network: { type: 'wifi', ssid: 'Home' },
  isOffline: false,
  nameConsent: 'undecided',
  filterReadsNames: false,
  notificationConsent: 'undecided',
  consentAnswer: 'granted',
  notifications: [],
  scheduled: [],
  isSafariBlockerOn: false,
  purchase: 'none',
  purchaseAnswer: 'unlocked',
  composedMails: [],
});
