import type { App } from './app';
import { followPhone } from './catch-up';
import type { FilterPermission } from './ports';

export async function enableFilter(app: App): Promise<FilterPermission> {
  // The filter must find its rules at the first connection.
  await app.publish();
  const permission = await app.ports.filter.enable();
  await followPhone(app);
  return permission;
}

/** Starts the trial. Its end, like limits and profile switches, is told by a notification. */
export async function finishOnboarding(app: App): Promise<void> {
  const now = app.ports.clock.now();
  await app.changeInstall({ trial: app.state.install.trial ?? { startedAt: now, checkedAt: now } });
  await app.ports.notifications.requestConsent();
}
