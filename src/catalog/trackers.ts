import { allEntries } from './companies';
import { coveredBy } from './covered-by';
import { words } from './data/listing';

/** The trackers that most apps contact, loudest first. */
export const TOP_50: readonly string[] = words(`
  app-measurement.com app-analytics-services.com doubleclick.net crashlytics.com
  googlesyndication.com firebaselogging-pa.googleapis.com google-analytics.com
  googletagservices.com iadsdk.apple.com crashlyticsreports-pa.googleapis.com
  appsflyersdk.com appsflyer.com sentry.io applovin.com umeng.com
  unityads.unity3d.com flurry.com in.appcenter.ms adjust.com bugly.qq.com
  mobile-collector.newrelic.com cdn.branch.io log.umsns.com data.mob.com googleadservices.com
  sessions.bugsnag.com api.mixpanel.com scorecardresearch.com demdex.net liftoff.io
  chartboost.com supersonicads.com vungle.com amazon-adsystem.com api2.amplitude.com
  cdn-settings.segment.com api.segment.io inmobi.com moatads.com mopub.com
  d.mob.com adcolony.com startappservice.com xdrig.com exc.mob.com
  ssacdn.com tapjoy.com combine.urbanairship.com pangle.io rayjump.com
`);

export const isOnTop50 = coveredBy(TOP_50);

/** Every tracker in the catalog, starting with the Top 50. */
export function fullList(): string[] {
  const trackers = allEntries().filter((entry) => entry.category !== null);
  return [...new Set([...TOP_50, ...trackers.map((entry) => entry.domain)])];
}
