import type { Listings } from '../listing';

/** Checks that refuse a sign-in or payment when unreachable are in sign-in-and-payments.ts. */
export const FINGERPRINTING: Listings = {
  adscore: { name: 'Adscore', fingerprinting: 'adsco.re' },
  adstra: { name: 'Adstra', fingerprinting: 'bluecava.com' },
  anura: { name: 'Anura', fingerprinting: 'anura.io' },
  augur: { name: 'Augur', fingerprinting: 'augur.io' },
  cheq: { name: 'CHEQ', fingerprinting: 'cheqzone.com clickcease.com', services: 'ensighten.com' },
  clickguard: { name: 'ClickGUARD', fingerprinting: 'clickguard.com' },
  experian: {
    name: 'Experian',
    about: 'A credit bureau whose Tapad service works out which devices belong to the same person.',
    fingerprinting: 'tapad.com ad.gt hadronid.net',
  },
  fingerprint: {
    name: 'Fingerprint',
    about: 'Recognises a phone or browser by its traits, even after its cookies are cleared.',
    fingerprinting: `fpjs.io fpjscdn.net fpcdn.io fpnpmcdn.net openfpcdn.io fingerprintjs.com
      fptls.com`,
  },
  'first-id': { name: 'First-id', fingerprinting: 'first-id.fr' },
  forensiq: { name: 'Forensiq', fingerprinting: 'fqtag.com' },
  forter: {
    name: 'Forter',
    about: 'Recognises devices and shoppers so that shops can approve or refuse an order.',
    fingerprinting: 'forter.com',
  },
  'fraud-blocker': { name: 'Fraud Blocker', fingerprinting: 'fraudblocker.com' },
  fraudlogix: { name: 'Fraudlogix', fingerprinting: 'fraudlogix.com yabidos.com' },
  fullcontact: { name: 'FullContact', fingerprinting: 'tags.fullcontact.com' },
  human: {
    name: 'HUMAN Security',
    about:
      'Tells people from bots by their devices’ traits, for advertisers and for sign-in pages.',
    fingerprinting: 'whiteops.com tagsrvcs.com script.ac',
    services: 'perimeterx.net px-cloud.net px-cdn.net pxchk.net',
  },
  id5: {
    name: 'ID5',
    about: 'Gives advertisers an ID for your device, worked out from signals such as its address.',
    fingerprinting: 'id5-sync.com eu-1-id5-sync.com id5.io',
  },
  'intent-iq': {
    name: 'Intent IQ',
    about: 'Recognises visitors for advertisers where cookies and ad IDs are missing.',
    fingerprinting: 'intentiq.com',
  },
  lexisnexis: {
    name: 'LexisNexis Risk Solutions',
    about: 'Its ThreatMetrix service recognises devices for banks and shops that screen for fraud.',
    fingerprinting: 'online-metrix.net threatmetrix.com',
  },
  liveramp: {
    name: 'LiveRamp',
    about: 'Matches devices and email addresses to one ID per person, which advertisers share.',
    fingerprinting: 'rlcdn.com pippio.com',
    services: 'liveramp.com privacymanager.io',
  },
  'protected-media': { name: 'Protected Media', fingerprinting: 'protected.media ad-score.com' },
  riskified: {
    name: 'Riskified',
    about: 'Studies devices and browsing so that shops can approve or refuse an order.',
    fingerprinting: 'riskified.com',
  },
  roqad: { name: 'Roqad', fingerprinting: 'rqtrk.eu' },
  scientiamobile: { name: 'ScientiaMobile', fingerprinting: 'wurfl.io' },
  shumei: {
    name: 'Shumei',
    about: 'A Chinese service that recognises devices for apps that screen for abuse.',
    fingerprinting: 'fengkongcloud.com fengkongcloud.cn ishumei.com',
  },
  shuzilm: {
    name: 'Shuzi Lianmeng',
    about: 'A Chinese service that gives each phone an ID that outlasts reinstalling an app.',
    fingerprinting: 'shuzilm.cn',
  },
  sift: {
    name: 'Sift',
    about: 'Scores devices and behaviour for shops and marketplaces that screen for fraud.',
    fingerprinting: 'siftscience.com',
    services: 'sift.com',
  },
  'spider-labs': { name: 'Spider Labs', fingerprinting: 'spideraf.com' },
  throtle: { name: 'Throtle', fingerprinting: 'thrtle.com' },
  trafficguard: { name: 'TrafficGuard', fingerprinting: 'trafficguard.ai' },
  transunion: {
    name: 'TransUnion',
    about: 'A credit bureau that also recognises devices, for fraud checks and for advertisers.',
    fingerprinting: 'iesnare.com agkn.com',
  },
  utiq: { name: 'Utiq', fingerprinting: 'utiq-aws.net' },
  wunderkind: {
    name: 'Wunderkind',
    fingerprinting: 'bounceexchange.com bouncex.net cdnwidget.com cdnbasket.net',
  },
  zeotap: { name: 'Zeotap', fingerprinting: 'zeotap.com' },
};
