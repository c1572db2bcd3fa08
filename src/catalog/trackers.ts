import { domainsCovering } from '../model/host';
import { allEntries } from './companies';
import { words } from './data/listing';

/** The trackers that most apps contact, loudest first. */
export const TOP_50: readonly string[] = words(`
  app-measurement.com app-analytics-services.com doubleclick.net crashlytics.com
  googlesyndication.com google-analytics.com googleadservices.com applovin.com appsflyer.com
  adjust.com amazon-adsystem.com sentry.io
`);

const top50 = new Set(TOP_50);

export const isOnTop50 = (host: string): boolean =>
  domainsCovering(host).some((domain) => top50.has(domain));

/** Every tracker in the catalog, starting with the Top 50. */
export function fullList(): string[] {
  const trackers = allEntries().filter((entry) => entry.category !== null);
  return [...new Set([...TOP_50, ...trackers.map((entry) => entry.domain)])];
}
