import type { Listings } from '../listing';

export const ADS_IN_APPS: Listings = {
  aarki: { name: 'Aarki', advertising: 'aarki.net aarki.com' },
  addapptr: { name: 'AddApptr', advertising: 'aatkit.com' },
  adgem: { name: 'AdGem', advertising: 'adgem.com' },
  adikteev: { name: 'Adikteev', advertising: 'adikteev.com' },
  adjoe: { name: 'adjoe', advertising: 'adjoe.zone' },
  admost: { name: 'AdMost', advertising: 'admost.com' },
  adtrade: { name: 'AdTrade', advertising: 'adtrade.com' },
  airpush: { name: 'Airpush', advertising: 'airpush.com' },
  anzu: { name: 'Anzu', advertising: 'anzu.io' },
  appier: { name: 'Appier', advertising: 'appier.net' },
  applovin: {
    name: 'AppLovin',
    about:
      'Auctions the ad space in games and other apps, and picks ads by what it learns about each phone.',
    advertising: 'applovin.com applvn.com mopub.com safedk.com',
  },
  appnext: { name: 'Appnext', advertising: 'appnext.com' },
  appodeal: {
    name: 'Appodeal',
    about: 'Picks among ad networks for app makers, and runs the BidMachine exchange.',
    advertising: 'appodeal.com appodealx.com appbaqend.com bidmachine.io',
  },
  audiomob: { name: 'Audiomob', advertising: 'audiomob.com' },
  bidease: { name: 'Bidease', advertising: 'bidease.com' },
  crossinstall: { name: 'CrossInstall', advertising: 'crossinstall.com crossinstall.io' },
  cuebiq: {
    name: 'Cuebiq',
    about: 'Gathers phones’ locations through apps and sells studies of where people go.',
    analytics: 'cuebiq.com',
  },
  'digital-turbine': {
    name: 'Digital Turbine',
    about: 'Runs the app ad networks once known as AdColony and Fyber.',
    advertising: `adcolony.com adtilt.com admarvel.com fyber.com inner-active.mobi
      inner-active.com sponsorpay.com heyzap.com`,
    services: 'digitalturbine.com',
  },
  gadsme: { name: 'Gadsme', advertising: 'gadsme.com' },
  groundtruth: {
    name: 'GroundTruth',
    about: 'Aims ads by the shops and places that a phone has visited.',
    advertising: 'xad.com groundtruth.com',
  },
  huq: { name: 'Huq', analytics: 'huq.io' },
  infillion: {
    name: 'Infillion',
    about: 'Sells ads aimed by the places people visit. It owns Gimbal and MediaMath.',
    advertising: 'mathtag.com gimbal.com truex.com',
  },
  inmarket: {
    name: 'InMarket',
    about: 'Gathers phones’ locations through apps, to aim ads and count shop visits.',
    advertising: 'inmarket.com ninthdecimal.com',
  },
  inmobi: {
    name: 'InMobi',
    about: 'An Indian ad network that shows targeted ads in apps worldwide.',
    advertising: `inmobi.com inmobi.net inmobi.cn inmobicdn.net aerserv.com
      inmobisdk-a.akamaihd.net`,
  },
  kayzen: { name: 'Kayzen', advertising: 'kayzen.io' },
  kidoz: { name: 'Kidoz', advertising: 'kidoz.net' },
  leadbolt: { name: 'Leadbolt', advertising: 'leadbolt.net leadboltapps.net' },
  liftoff: {
    name: 'Liftoff',
    about: 'Buys and sells ads for apps, and shows video ads in games under the name Vungle.',
    advertising: 'liftoff.io liftoff-creatives.io vungle.com',
  },
  loopme: {
    name: 'LoopMe',
    about: 'Sells brand ads in apps, and owns the game ad network Chartboost.',
    advertising: 'chartboost.com loopme.me loopme.com',
  },
  mobfox: { name: 'MobFox', advertising: 'mobfox.com' },
  mobilefuse: { name: 'MobileFuse', advertising: 'mobilefuse.com' },
  mobvista: {
    name: 'Mobvista',
    about: 'Owns the Mintegral ad network and GameAnalytics, both common in games.',
    advertising: 'rayjump.com mintegral.com mintegral.net mtgglobals.com mobvista.com nativex.com',
    analytics: 'gameanalytics.com reyun.com trackingio.com solar-engine.com',
  },
  moloco: {
    name: 'Moloco',
    about: 'Bids for ad space in apps on behalf of advertisers.',
    advertising: 'adsmoloco.com moloco.com',
  },
  nimbus: { name: 'Nimbus', advertising: 'adsbynimbus.com' },
  odeeo: { name: 'Odeeo', advertising: 'odeeo.io' },
  ogury: {
    name: 'Ogury',
    about: 'A French network that shows brand ads in apps and on websites.',
    advertising: 'ogury.com ogury.io ogury.co presage.io',
  },
  outlogic: {
    name: 'Outlogic',
    about: 'Sells location data gathered through apps. It was called X-Mode.',
    analytics: 'xmode.io',
  },
  'persona-ly': { name: 'Persona.ly', advertising: 'persona.ly' },
  placer: { name: 'Placer.ai', analytics: 'placer.io' },
  pollfish: { name: 'Pollfish', advertising: 'pollfish.com' },
  remerge: { name: 'Remerge', advertising: 'remerge.io' },
  revmob: { name: 'RevMob', advertising: 'revmob.com' },
  smadex: { name: 'Smadex', advertising: 'smadex.com' },
  'start-io': {
    name: 'Start.io',
    about:
      'Shows ads in free apps and sells audience data drawn from them. It was called StartApp.',
    advertising: 'startappservice.com startappexchange.com startapp.com start.io',
  },
  superawesome: { name: 'SuperAwesome', advertising: 'ads.superawesome.tv' },
  tapdaq: { name: 'Tapdaq', advertising: 'tapdaq.com' },
  tappx: { name: 'Tappx', advertising: 'tappx.com' },
  tapresearch: { name: 'TapResearch', advertising: 'tapresearch.com' },
  topon: { name: 'TopOn', advertising: 'anythinktech.com toponad.com' },
  tradplus: { name: 'TradPlus', advertising: 'tradplusad.com' },
  tutela: { name: 'Tutela', analytics: 'tutelatechnologies.com' },
  unity: {
    name: 'Unity',
    about: 'Makes a popular game engine and shows ads in games, also as ironSource and Tapjoy.',
    advertising: `unityads.unity3d.com iads.unity3d.com mediation.unity3d.com
      unityads.unitychina.cn supersonicads.com supersonic.com ssacdn.com ironsrc.mobi ironsrc.com
      ironsrc.net ironbeast.io isprog.com tapjoy.com tapjoyads.com soom.la
      supersonicads-a.akamaihd.net`,
    analytics: `cdp.cloud.unity3d.com uca.cloud.unity3d.com analytics.cloud.unity3d.com
      analytics.unity3d.com mz.internal.unity3d.com deltadna.net`,
    telemetry: 'perf-events.cloud.unity3d.com stats.unity3d.com',
    services: 'unity3d.com unity.com',
  },
  verve: {
    name: 'Verve',
    about: 'Runs the app ad exchanges Smaato and PubNative.',
    advertising: `smaato.net smaato.com pubnative.net verve.com vervewireless.com vrvm.com
      hyprmx.com jungroup.com dataseat.com`,
  },
};
