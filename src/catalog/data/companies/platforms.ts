import type { Listings } from '../listing';

export const PLATFORMS: Listings = {
  adobe: {
    name: 'Adobe',
    about:
      'Besides Photoshop and Acrobat, sells the analytics and audience profiles that many large brands use.',
    advertising: 'demdex.net everesttech.net tubemogul.com',
    analytics: `omtrdc.net 2o7.net adobedc.net omniture.com mktoresp.com munchkin.marketo.net
      bizible.com`,
    services: `adobe.com adobe.io adobelogin.com adobedtm.com acrobat.com typekit.net behance.net
      marketo.com`,
  },
  amazon: {
    name: 'Amazon',
    about:
      'Runs a shop, a large ad network, and AWS, the rented servers behind many other companies’ apps.',
    advertising: `amazon-adsystem.com assoc-amazon.com aps.amazon.com serving-sys.com sizmek.com
      advertising.a2z.com`,
    analytics: 'mobileanalytics.us-east-1.amazonaws.com alexametrics.com spade.twitch.tv',
    telemetry: `fls-na.amazon.com fls-eu.amazon.com fls-fe.amazon.com unagi.amazon.com
      unagi-na.amazon.com unagi-eu.amazon.com device-metrics-us.amazon.com
      device-metrics-us-2.amazon.com minerva.devices.a2z.com`,
    services: `amazon.com amazon.co.uk amazon.de amazon.fr amazon.it amazon.es amazon.nl amazon.ca
      amazon.in amazon.co.jp amazon.com.au amazon.com.br amazon.com.mx amazon.dev a2z.com amzn.to
      media-amazon.com images-amazon.com ssl-images-amazon.com amazonpay.com payments-amazon.com
      amazontrust.com amazonalexa.com primevideo.com amazonvideo.com aiv-cdn.net aiv-delivery.net
      pv-cdn.net audible.com imdb.com goodreads.com ring.com twitch.tv ttvnw.net jtvnw.net
      twitchcdn.net awsstatic.com`,
    hosting: `amazonaws.com amazonaws.com.cn cloudfront.net elasticbeanstalk.com amplifyapp.com
      amazoncognito.com awsglobalaccelerator.com awswaf.com on.aws live-video.net`,
  },
  apple: {
    name: 'Apple',
    about:
      'Makes the iPhone. Apps reach it for purchases, maps, iCloud and notifications, and to measure App Store ads.',
    advertising: 'iadsdk.apple.com iad.apple.com iadcontent.apple.com api-adservices.apple.com',
    analytics: `metrics.apple.com securemetrics.apple.com supportmetrics.apple.com
      metrics.mzstatic.com news-events.apple.com books-analytics-events.apple.com
      notes-analytics-events.apple.com stocks-analytics-events.apple.com
      weather-analytics-events.apple.com`,
    telemetry: 'metrics.icloud.com',
    services: `apple.com apple.co apple.news icloud.com icloud.com.cn icloud-content.com me.com
      itunes.com mzstatic.com cdn-apple.com aaplimg.com apple-dns.net apple-cloudkit.com
      apple-mapkit.com apple-studies.com safebrowsing.apple shazam.com beatsbydre.com`,
  },
  google: {
    name: 'Google',
    about:
      'Runs the largest ad network, and the Firebase analytics and crash tools inside many apps.',
    advertising: `doubleclick.net googlesyndication.com googleadservices.com googletagservices.com
      2mdn.net admob.com app-ads-services.com adtrafficquality.google syndicatedsearch.goog
      adsensecustomsearchads.com doubleclick-cn.net googlesyndication-cn.com
      googleadservices-cn.com adservice.google.com adservice.google.de adservice.google.co.uk
      adservice.google.fr adservice.google.co.jp adservice.google.co.in adservice.google.com.br
      pagead.l.google.com ogads-pa.googleapis.com afs.googleusercontent.com`,
    analytics: `app-measurement.com app-analytics-services.com app-analytics-services-att.com
      app-measurement-cn.com google-analytics.com google-analytics-cn.com googletagmanager.com
      googleoptimize.com analytics.google.com`,
    telemetry: `crashlytics.com crashlyticsreports-pa.googleapis.com
      firebaselogging.googleapis.com firebaselogging-pa.googleapis.com
      mobilecrashreporting.googleapis.com clientmetrics-pa.googleapis.com
      clienttracing-pa.googleapis.com beacons.gvt2.com beacons.gcp.gvt2.com`,
    services: `google.com googleapis.com googleapis.cn gstatic.com gstatic.cn
      googleusercontent.com ggpht.com gvt1.com gvt2.com 1e100.net gmail.com googlemail.com
      youtube.com youtu.be youtube-nocookie.com youtubekids.com ytimg.com googlevideo.com goo.gl
      g.co dns.google pki.goog recaptcha.net ampproject.org android.com blogger.com firebase.com
      tenor.com waze.com fitbit.com nest.com google.de google.co.uk google.fr google.es google.it
      google.nl google.be google.ch google.at google.pl google.se google.pt google.ie google.ru
      google.ca google.cn google.co.jp google.co.kr google.co.in google.co.id google.co.th
      google.co.za google.co.nz google.com.au google.com.br google.com.mx google.com.ar
      google.com.tr google.com.hk google.com.tw google.com.sg google.com.vn google.com.ua`,
    hosting: `appspot.com firebaseio.com firebaseapp.com firebasedatabase.app firebasestorage.app
      web.app cloudfunctions.net run.app page.link blogspot.com storage.googleapis.com`,
  },
  meta: {
    name: 'Meta',
    about:
      'Owns Facebook, Instagram and WhatsApp. Its kit in other apps reports what you do there, to aim and measure ads.',
    advertising: `an.facebook.com pixel.facebook.com tr.facebook.com connect.facebook.net
      atdmt.com`,
    analytics: 'graph.facebook.com ep1.facebook.com ep2.facebook.com',
    services: `facebook.com facebook.net fb.com fb.me fb.watch fbcdn.net fbsbx.com fbpigeon.com
      meta.com meta.ai messenger.com m.me instagram.com cdninstagram.com threads.net threads.com
      whatsapp.com whatsapp.net wa.me oculus.com oculuscdn.com`,
  },
  microsoft: {
    name: 'Microsoft',
    about:
      'Makes Office, owns LinkedIn, GitHub and the Xandr ad exchange, and rents out Azure servers.',
    advertising: `adnxs.com adnxs-simple.com appnexus.com bat.bing.com bat.bing.net msads.net
      ads.linkedin.com snap.licdn.com`,
    analytics: 'clarity.ms c.bing.com c.msn.com',
    fingerprinting: 'adsymptotic.com',
    telemetry: `in.appcenter.ms events.data.microsoft.com vortex.data.microsoft.com
      pipe.aria.microsoft.com telemetry.microsoft.com events.data.msn.com
      dc.services.visualstudio.com applicationinsights.azure.com applicationinsights.microsoft.com
      hockeyapp.net collector.github.com`,
    services: `microsoft.com microsoftonline.com cloud.microsoft static.microsoft msauth.net
      msftauth.net live.com live.net outlook.com hotmail.com acompli.net office.com office.net
      office365.com onedrive.com onenote.com sharepoint.com skype.com bing.com bing.net
      virtualearth.net msn.com aka.ms azure.com visualstudio.com appcenter.ms aspnetcdn.com
      linkedin.com licdn.com github.com githubassets.com githubusercontent.com xbox.com
      xboxlive.com minecraft.net minecraftservices.com mojang.com playfabapi.com groupme.com
      swiftkey.com`,
    hosting: `azurewebsites.net azureedge.net azurefd.net azure-api.net azure-mobile.net
      azure-devices.net azurestaticapps.net windows.net cloudapp.net cloudapp.azure.com
      trafficmanager.net msecnd.net b2clogin.com github.io`,
  },
  oracle: {
    name: 'Oracle',
    about:
      'Sells databases, cloud servers and marketing tools. Older apps still call its closed ad services, such as Moat.',
    advertising: `moatads.com moatpixel.com bluekai.com bkrtx.com addthis.com addthisedge.com
      grapeshot.co.uk nexac.com`,
    analytics: 'oracleinfinity.io maxymiser.net',
    services: 'oracle.com pushio.com responsys.net eloqua.com',
    hosting: 'oraclecloud.com',
  },
  pinterest: {
    name: 'Pinterest',
    about: 'Runs a picture-sharing service, and measures its ads on shops’ sites.',
    advertising: 'ct.pinterest.com',
    analytics: 'log.pinterest.com trk.pinterest.com',
    services: 'pinterest.com pinimg.com pin.it',
  },
  reddit: {
    name: 'Reddit',
    about: 'Runs discussion forums, and measures its ads on other sites.',
    advertising: 'alb.reddit.com pixel-config.reddit.com',
    analytics: 'events.reddit.com events.redditmedia.com',
    telemetry: 'w3-reporting.reddit.com error-tracking.reddit.com',
    services: 'reddit.com redd.it redditmedia.com redditstatic.com',
  },
  salesforce: {
    name: 'Salesforce',
    about:
      'Keeps businesses’ customer records and sends their marketing messages. It also owns Slack and Heroku.',
    advertising: 'krxd.net',
    analytics: `igodigital.com evergage.com evgnet.com cquotient.com pi.pardot.com
      c360a.salesforce.com`,
    services: `salesforce.com exacttarget.com exacttargetapis.com marketingcloudapis.com
      salesforceliveagent.com slack.com slack-edge.com slack-imgs.com slack-files.com`,
    hosting: 'force.com herokuapp.com',
  },
  snap: {
    name: 'Snap',
    about: 'Makes Snapchat, and measures its ads in other apps and on websites.',
    advertising: 'tr.snapchat.com tr6.snapchat.com tr-shadow.snapchat.com snapads.com',
    analytics: 'app-analytics.snapchat.com app-analytics-v2.snapchat.com',
    services: 'snapchat.com snap.com snapkit.com sc-cdn.net sc-static.net sc-gw.com bitmoji.com',
  },
  x: {
    name: 'X',
    about:
      'Runs the social network once called Twitter, and measures its ads on other sites and in apps.',
    advertising: 'ads-twitter.com ads-api.twitter.com analytics.twitter.com',
    services: 'x.com twitter.com twimg.com t.co pscp.tv',
  },
  yahoo: {
    name: 'Yahoo',
    about:
      'Runs news, mail and an ad platform, and owns Flurry, one of the oldest app analytics kits.',
    advertising: `ads.yahoo.com gemini.yahoo.com ssp.yahoo.com ybp.yahoo.com pubgw.yahoo.com
      advertising.com adtechus.com nexage.com mydas.mobi ads.flurry.com`,
    analytics: 'flurry.com analytics.yahoo.com geo.yahoo.com udc.yahoo.com',
    services: 'yahoo.com yahoo.net yahooapis.com yimg.com oath.com',
  },
};
