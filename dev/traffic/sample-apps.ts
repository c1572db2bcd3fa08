// The apps and sites are invented, and the tracker hosts are real. None is ever contacted.
import { SAFARI_ID } from '../../src/catalog/apps';

/** The first half of a block of addresses in each country. */
export const ADDRESS_PREFIXES = {
  AU: '13.54',
  BR: '18.228',
  CA: '35.182',
  CN: '47.100',
  DE: '18.184',
  FR: '15.188',
  GB: '18.130',
  HK: '18.162',
  IE: '52.208',
  IN: '13.232',
  JP: '13.112',
  KR: '13.124',
  RU: '95.24',
  SE: '13.48',
  SG: '13.228',
  US: '3.80',
  ZA: '13.244',
  local: '192.168',
};

export type Destination = [host: string | null, place: keyof typeof ADDRESS_PREFIXES];

export interface SampleApp {
  id: string;
  /** How often it is opened, beside the others. */
  use: number;
  /** The size of a usual answer from its own servers. */
  kilobytes: number;
  content: Destination[];
  trackers: Destination[];
  /** The share of its trackers that it contacts each time. */
  chattiness: number;
}

const FIREBASE: Destination[] = [
  ['app-measurement.com', 'US'],
  ['firebaselogging-pa.googleapis.com', 'IE'],
  ['firebase-settings.crashlytics.com', 'US'],
];
const GOOGLE_ADS: Destination[] = [
  ['googleads.g.doubleclick.net', 'US'],
  ['pagead2.googlesyndication.com', 'IE'],
];
const FACEBOOK: Destination[] = [
  ['graph.facebook.com', 'IE'],
  ['ep2.facebook.com', 'SE'],
];
const ATTRIBUTION: Destination[] = [
  ['launches.appsflyersdk.com', 'IE'],
  ['app.adjust.com', 'DE'],
  ['api2.branch.io', 'US'],
];
const MESSAGING: Destination[] = [
  ['sdk.iad-01.braze.com', 'US'],
  ['api.onesignal.com', 'CA'],
  ['in1.clevertap-prod.com', 'IN'],
];
const FRAUD_CHECKS: Destination[] = [
  ['h.online-metrix.net', 'GB'],
  ['api3.siftscience.com', 'US'],
  ['c.riskified.com', 'US'],
];
const GAME_ADS: Destination[] = [
  ['ms.applovin.com', 'US'],
  ['config.unityads.unity3d.com', 'DE'],
  ['api.vungle.com', 'US'],
  ['live.chartboost.com', 'US'],
  ['config.inmobi.com', 'IN'],
  ['api16-access-sg.pangle.io', 'SG'],
  ['net.rayjump.com', 'HK'],
];
const DIAGNOSTICS: Destination[] = [
  ['o1.ingest.sentry.io', 'US'],
  ['mobile-collector.newrelic.com', 'US'],
];
const WEB_TRACKERS: Destination[] = [
  ...GOOGLE_ADS,
  ['www.google-analytics.com', 'US'],
  ['www.googletagmanager.com', 'US'],
  ['sb.scorecardresearch.com', 'US'],
  ['gum.criteo.com', 'FR'],
  ['static.hotjar.com', 'IE'],
  ['id5-sync.com', 'DE'],
  ['cdn.taboola.com', 'GB'],
  ['c.amazon-adsystem.com', 'US'],
];
const WEB_SITES: Destination[] = [
  ['www.morningpost.example', 'GB'],
  ['recipes.example', 'FR'],
  ['encyclopedia.example', 'US'],
  ['surfreport.example', 'AU'],
  ['safaritours.example', 'ZA'],
  ['trains.example', 'DE'],
];

export const SAMPLE_APPS: SampleApp[] = [
  {
    id: SAFARI_ID,
    use: 6,
    kilobytes: 160,
    content: WEB_SITES,
    trackers: WEB_TRACKERS,
    chattiness: 0.3,
  },
  {
    id: 'com.google.chrome.ios',
    use: 2,
    kilobytes: 180,
    content: WEB_SITES,
    trackers: WEB_TRACKERS,
    chattiness: 0.55,
  },
  {
    id: 'org.mozilla.ios.Firefox',
    use: 2,
    kilobytes: 150,
    content: WEB_SITES,
    trackers: WEB_TRACKERS,
    chattiness: 0.12,
  },
  {
    id: 'example.chatterbox.ChatterboxClub',
    use: 7,
    kilobytes: 60,
    content: [
      ['api.chatterbox.example', 'IE'],
      ['media.chatterbox.example', 'DE'],
    ],
    trackers: [...FIREBASE, ...FACEBOOK],
    chattiness: 0.3,
  },
  {
    id: 'example.loopreel.LoopReel',
    use: 5,
    kilobytes: 1400,
    content: [
      ['feed.loopreel.example', 'SG'],
      ['video.loopreel.example', 'US'],
      ['live.loopreel.example', 'JP'],
    ],
    trackers: [...FIREBASE, ...FACEBOOK, ...ATTRIBUTION, ...MESSAGING, ...GOOGLE_ADS],
    chattiness: 0.3,
  },
  {
    id: 'example.gemtumble.GemTumble',
    use: 3,
    kilobytes: 220,
    content: [['levels.gemtumble.example', 'KR']],
    trackers: [...GAME_ADS, ...GOOGLE_ADS, ...FIREBASE, ...FACEBOOK, ['ulogs.umeng.com', 'CN']],
    chattiness: 0.5,
  },
  {
    id: 'example.bargainbarn.BargainBarn',
    use: 2,
    kilobytes: 300,
    content: [
      ['api.bargainbarn.example', 'HK'],
      ['images.bargainbarn.example', 'US'],
    ],
    trackers: [
      ...FIREBASE,
      ...FACEBOOK,
      ...ATTRIBUTION,
      ...MESSAGING,
      ...FRAUD_CHECKS,
      ['cdn4.forter.com', 'US'],
      ['mpsnare.iesnare.com', 'US'],
    ],
    chattiness: 0.4,
  },
  {
    id: 'example.tuktuk.TukTuk',
    use: 1,
    kilobytes: 90,
    content: [
      ['rides.tuktuk.example', 'IN'],
      ['tiles.tuktuk.example', 'SG'],
    ],
    trackers: [...FACEBOOK, ...ATTRIBUTION, ...MESSAGING, ...FRAUD_CHECKS],
    chattiness: 0.4,
  },
  {
    id: 'example.drizzle.DrizzleWeather',
    use: 3,
    kilobytes: 40,
    content: [['forecast.drizzle.example', 'CA']],
    trackers: [...FIREBASE, ...GOOGLE_ADS, ['in.cuebiq.com', 'US'], ['report.appmetrica.io', 'RU']],
    chattiness: 0.4,
  },
  {
    id: 'example.morningpost.MorningPost',
    use: 3,
    kilobytes: 240,
    content: [
      ['api.morningpost.example', 'GB'],
      ['photos.morningpost.example', 'GB'],
    ],
    trackers: [...WEB_TRACKERS, ...MESSAGING, ['dpm.demdex.net', 'IE']],
    chattiness: 0.3,
  },
  {
    id: 'example.bossa.BossaRadio',
    use: 2,
    kilobytes: 1600,
    content: [
      ['stream.bossa.example', 'BR'],
      ['covers.bossa.example', 'SE'],
    ],
    trackers: [...FIREBASE, ['deliveryengine.adswizz.com', 'IE']],
    chattiness: 0.4,
  },
  {
    id: 'example.pennyjar.PennyJar',
    use: 1,
    kilobytes: 25,
    content: [['secure.pennyjar.example', 'DE']],
    trackers: [...DIAGNOSTICS, ...FRAUD_CHECKS],
    chattiness: 0.5,
  },
  {
    id: 'example.trailmix.TrailMix',
    use: 1,
    kilobytes: 350,
    content: [['maps.trailmix.example', 'AU']],
    trackers: [...DIAGNOSTICS, ['api2.amplitude.com', 'US'], ['api.mixpanel.com', 'US']],
    chattiness: 0.5,
  },
  {
    id: 'example.lamplight.Lamplight',
    use: 1,
    kilobytes: 8,
    content: [
      [null, 'local'],
      ['hub.lamplight.example', 'CN'],
    ],
    trackers: [['api.bugfender.com', 'DE']],
    chattiness: 0.3,
  },
  {
    id: 'example.quill.QuillNotes',
    use: 2,
    kilobytes: 30,
    content: [['sync.quill.example', 'FR']],
    trackers: [],
    chattiness: 0,
  },
];
