import { startCrashReports } from '../../src/app/crash/crash-reports';
import type { Ports } from '../../src/app/ports';

/** The phone's own Sentry, which runs in a browser too. It is large, so it loads only if needed. */
export const browserCrashReports = async (
  ports: Pick<Ports, 'config' | 'settings'>,
): Promise<Ports['reportError']> =>
  ports.config.sentryDsn
    ? startCrashReports((await import('../../src/phone/sentry')).sentry, ports)
    : () => {};
