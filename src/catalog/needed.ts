import { lookUp } from './companies';
import { coveredBy } from './covered-by';
import { type Words, words } from './data/listing';
import { isOnTop50 } from './trackers';

export interface NeededDomain {
  domain: string;
  why: string;
}

export interface SystemService {
  name: string;
  why: string;
  appIds: string[];
  domains: string[];
}

const neededFor = (why: string, domains: Words): NeededDomain[] =>
  words(domains).map((domain) => ({ domain, why }));

/**
 * Hosts that apps need and that tracker lists, ours or others', tend to hold. No list blocks them,
 * except in browsers. They keep their category.
 */
export const KNOWN_TO_BREAK_APPS: readonly NeededDomain[] = [
  ...neededFor('Signing in with Facebook', 'graph.facebook.com connect.facebook.net'),
  ...neededFor('Signing in with QQ, WeChat or Weibo', 'connect.qq.com share.mob.com'),
  ...neededFor('Signing in by phone number', 'cmpassport.com id6.me sms.mob.com'),
  ...neededFor(
    'Proving that you are a person at sign-in',
    'hcaptcha.com datadome.co perimeterx.net px-cloud.net px-cdn.net dun.163yun.com',
  ),
  ...neededFor(
    'Fraud checks when you pay or sign in to a bank',
    `online-metrix.net iesnare.com siftscience.com forter.com riskified.com ynuf.alipay.com
    signifyd.com tongdun.net`,
  ),
  ...neededFor(
    'Notifications',
    `push.apple.com firebaseinstallations.googleapis.com onesignal.com device-api.urbanairship.com
    remote-data.urbanairship.com braze.com braze.eu appboy.com wzrkt.com clevertap-prod.com
    leanplum.com moengage.com webengage.com swrve.com api.iterable.com exacttargetapis.com
    pushio.com batch.com pushwoosh.com wonderpush.com xtremepush.com pushapi.localytics.com
    mobile.useinsider.com api.reproio.com api.mindbox.ru jpush.cn jpush.io jiguang.cn getui.com
    getui.net getui.cn gepush.com igexin.com msg.umengcloud.com msg.umeng.com push.mob.com
    tpns.tencent.com tpns.sh.tencent.com tpns.sgp.tencent.com xmpush.xiaomi.com accengage.com
    pushbots.com push.kumulos.com`,
  ),
  ...neededFor('Maps', 'apiinit.amap.com apilocate.amap.com map.qq.com'),
  ...neededFor(
    'Links that open inside an app, such as sign-in links',
    'api.branch.io api2.branch.io api3.branch.io onelink.appsflyer.com applink.mob.com lkme.cc',
  ),
  ...neededFor('Playing video in some streaming apps', 'conviva.com'),
  ...neededFor('Settings that apps load as they start', 'firebaseremoteconfig.googleapis.com'),
];

export const breaksApps = coveredBy(KNOWN_TO_BREAK_APPS.map(({ domain }) => domain));

/** Retrying must not be a way past the shield for the worst trackers. */
export function canBecomeNeeded(host: string): boolean {
  const category = lookUp(host)?.category;
  return category !== 'advertising' && category !== 'fingerprinting' && !isOnTop50(host);
}

/** Lockdown and data caps spare a flow whose app or whose host is named here. */
export const SYSTEM_SERVICES: readonly SystemService[] = [
  {
    name: 'DNS',
    why: 'Finds the address of every server, also for the apps that you allow.',
    appIds: ['com.apple.mDNSResponder'],
    domains: ['dns.apple.com'],
  },
  {
    name: 'Wi-Fi sign-in',
    why: 'Opens the sign-in page of hotel, train and airport networks.',
    appIds: ['com.apple.WebSheet', 'com.apple.captiveagent'],
    domains: ['captive.apple.com'],
  },
  {
    name: 'Notifications',
    why: 'Delivers notifications and incoming calls for every app.',
    appIds: ['com.apple.apsd'],
    domains: ['push.apple.com'],
  },
  {
    name: 'Find My',
    why: 'Lets you find, lock or erase this iPhone if it is lost.',
    appIds: [
      'com.apple.findmy',
      'com.apple.icloud.findmydeviced',
      'com.apple.icloud.searchpartyd',
      'com.apple.findmy.findmylocated',
    ],
    domains: ['fmip.icloud.com', 'fmipmobile.icloud.com'],
  },
];
