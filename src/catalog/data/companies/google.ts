import type { Listings } from '../listing';

export const GOOGLE: Listings = {
  google: {
    name: 'Google',
    about: 'Runs the largest ad network, and the Firebase analytics and crash tools in most apps.',
    advertising: `doubleclick.net googlesyndication.com googleadservices.com googletagservices.com
      adservice.google.com app-ads-services.com`,
    analytics:
      'app-measurement.com app-analytics-services.com google-analytics.com googletagmanager.com',
    telemetry: 'crashlytics.com firebaselogging-pa.googleapis.com',
    services: 'google.com googleapis.com gstatic.com youtube.com googlevideo.com',
    hosting: 'appspot.com',
  },
  meta: {
    name: 'Meta',
    advertising: 'graph.facebook.com',
    services: 'facebook.com fbcdn.net instagram.com',
  },
  apple: { name: 'Apple', services: 'apple.com icloud.com mzstatic.com' },
  amazon: {
    name: 'Amazon',
    advertising: 'amazon-adsystem.com',
    services: 'amazon.com',
    hosting: 'amazonaws.com cloudfront.net',
  },
  applovin: { name: 'AppLovin', advertising: 'applovin.com applvn.com', analytics: 'adjust.com' },
  appsflyer: { name: 'AppsFlyer', analytics: 'appsflyer.com appsflyersdk.com' },
  sentry: { name: 'Sentry', telemetry: 'sentry.io' },
  fingerprint: { name: 'Fingerprint', fingerprinting: 'fpjs.io' },
};
