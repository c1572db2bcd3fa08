import type { Listings } from '../listing';

export const DIAGNOSTICS: Listings = {
  airbrake: { name: 'Airbrake', telemetry: 'api.airbrake.io' },
  atatus: { name: 'Atatus', telemetry: 'atatus.com dmc1acwvwny3.cloudfront.net' },
  bitdrift: { name: 'bitdrift', telemetry: 'api.bitdrift.io' },
  bitmovin: {
    name: 'Bitmovin',
    telemetry: 'analytics-ingress-global.bitmovin.com',
    services: 'bitmovin.com',
  },
  bonree: { name: 'Bonree', telemetry: 'bonree.com' },
  bugfender: { name: 'Bugfender', telemetry: 'bugfender.com' },
  bugsee: { name: 'Bugsee', telemetry: 'bugsee.com' },
  bugsplat: { name: 'BugSplat', telemetry: 'bugsplat.com' },
  catchpoint: { name: 'Catchpoint', telemetry: '3gl.net' },
  cisco: {
    name: 'Cisco',
    about: 'Owns Webex, and the app monitoring services AppDynamics, Splunk and Smartlook.',
    analytics: 'smartlook.com smartlook.cloud',
    telemetry: 'eum-appdynamics.com cdn.appdynamics.com splkmobile.com bugsense.com',
    services: 'cisco.com appdynamics.com webex.com wbx2.com duosecurity.com opendns.com',
  },
  citrix: { name: 'Citrix', telemetry: 'cedexis.com cedexis-radar.net', services: 'citrix.com' },
  conviva: {
    name: 'Conviva',
    about: 'Measures what you stream and how smoothly it plays.',
    telemetry: 'conviva.com',
  },
  coralogix: { name: 'Coralogix', telemetry: 'rum-ingress-coralogix.com' },
  datadog: {
    name: 'Datadog',
    about: 'Collects apps’ logs, errors and timings, and can record sessions for replay.',
    telemetry: `browser-intake-datadoghq.com browser-intake-datadoghq.eu
      browser-intake-us3-datadoghq.com browser-intake-us5-datadoghq.com
      browser-intake-ap1-datadoghq.com datadoghq-browser-agent.com logs.datadoghq.com
      logs.datadoghq.eu`,
    services: 'datadoghq.com datadoghq.eu',
  },
  dynatrace: {
    name: 'Dynatrace',
    about: 'Reports each tap’s speed and errors to an app’s maker.',
    telemetry: 'bf.dynatrace.com js-cdn.dynatrace.com ruxit.com',
    services: 'dynatrace.com',
  },
  embrace: {
    name: 'Embrace',
    about: 'Records each session’s screens, requests and crashes for an app’s maker.',
    telemetry: 'emb-api.com emb-eu.com',
  },
  honeybadger: { name: 'Honeybadger', telemetry: 'api.honeybadger.io js.honeybadger.io' },
  honeycomb: { name: 'Honeycomb', telemetry: 'api.honeycomb.io' },
  logz: { name: 'Logz.io', telemetry: 'listener.logz.io' },
  luciq: {
    name: 'Luciq',
    about: 'Collects bug reports, crashes and session recordings. It was called Instabug.',
    telemetry: 'instabug.com',
  },
  mezmo: { name: 'Mezmo', telemetry: 'logs.logdna.com logs.mezmo.com' },
  mux: {
    name: 'Mux',
    about: 'Delivers video for apps and measures how smoothly it plays.',
    telemetry: 'litix.io',
    services: 'mux.com',
  },
  'new-relic': {
    name: 'New Relic',
    about: 'Reports an app’s speed, errors and network requests to its maker.',
    telemetry: `mobile-collector.newrelic.com mobile-crash.newrelic.com js-agent.newrelic.com
      log-api.newrelic.com insights-collector.newrelic.com nr-data.net`,
    services: 'newrelic.com',
  },
  npaw: { name: 'NPAW', telemetry: 'youbora.com youboranqs01.com youborafds01.com npaw.com' },
  omnissa: { name: 'Omnissa', telemetry: 'crittercism.com apteligent.com' },
  oneapm: { name: 'OneAPM', telemetry: 'oneapm.com' },
  raygun: { name: 'Raygun', telemetry: 'raygun.io api.raygun.com' },
  rollbar: { name: 'Rollbar', telemetry: 'api.rollbar.com cdn.rollbar.com' },
  'sauce-labs': { name: 'Sauce Labs', telemetry: 'backtrace.io' },
  sentry: {
    name: 'Sentry',
    about: 'Collects crash reports and timings, with the steps that led up to an error.',
    telemetry: 'sentry.io getsentry.com sentry-cdn.com ravenjs.com',
  },
  shake: { name: 'Shake', telemetry: 'shakebugs.com' },
  shipbook: { name: 'Shipbook', telemetry: 'shipbook.io' },
  smartbear: {
    name: 'SmartBear',
    about: 'Owns Bugsnag, which reports each launch and each crash to an app’s maker.',
    telemetry: 'sessions.bugsnag.com notify.bugsnag.com otlp.bugsnag.com bugsnag.smartbear.com',
    services: 'bugsnag.com',
  },
  solarwinds: { name: 'SolarWinds', telemetry: 'logs-01.loggly.com pingdom.net papertrailapp.com' },
  speedcurve: { name: 'SpeedCurve', telemetry: 'lux.speedcurve.com cdn.speedcurve.com' },
  tingyun: { name: 'Tingyun', telemetry: 'networkbench.com tingyun.com' },
  trackjs: { name: 'TrackJS', telemetry: 'trackjs.com' },
};
