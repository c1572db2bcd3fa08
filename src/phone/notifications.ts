import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import type { Consent, Notifications } from '../app/ports';
import { SECOND } from '../model/time';

/** notifee refuses a time that has passed by the time it looks. */
const SOONEST = 2 * SECOND;

function consentOf({ authorizationStatus }: NotificationSettings): Consent {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export const notifications: Notifications = {
  consent: async () => consentOf(await notifee.getNotificationSettings()),
  requestConsent: async () => consentOf(await notifee.requestPermission()),
  async post({ title, body }) {
    await notifee.displayNotification({ title, body });
  },
  async schedule(id, at, { title, body }) {
    const timestamp = Math.max(at, Date.now() + SOONEST);
    await notifee.createTriggerNotification(
      { id, title, body },
      { type: TriggerType.TIMESTAMP, timestamp },
    );
  },
  cancel: (id) => notifee.cancelTriggerNotification(id),
};
