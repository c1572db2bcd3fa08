import { expect, test } from 'vitest';
import { allEntries, lookUp } from '../../src/catalog/companies';
import { coveredBy } from '../../src/catalog/covered-by';
import { words } from '../../src/catalog/data/listing';
import { breaksApps, SYSTEM_SERVICES } from '../../src/catalog/needed';
import { fullList, isOnTop50, TOP_50 } from '../../src/catalog/trackers';
import { TRACKER_CATEGORIES } from '../../src/model/category';

const isOnFullList = coveredBy(fullList());

const ESSENTIAL_HOSTS = {
  'sign-in': `appleid.apple.com accounts.google.com oauth2.googleapis.com securetoken.googleapis.com
    identitytoolkit.googleapis.com firebaseappcheck.googleapis.com www.recaptcha.net
    graph.facebook.com connect.facebook.net m.facebook.com limited.facebook.com api.twitter.com
    login.microsoftonline.com login.live.com login.yahoo.com api.amazon.com accounts.snapchat.com
    cognito-identity.us-east-1.amazonaws.com acme.us.auth0.com acme.okta.com accounts.eu1.gigya.com
    open.weixin.qq.com graph.qq.com cgi.connect.qq.com api.weibo.com api.share.mob.com
    init.sms.mob.com config.cmpassport.com sdk.verification.jiguang.cn access.line.me
    kauth.kakao.com nid.naver.com oauth.vk.com passport.yandex.ru a.hcaptcha.com
    api-sdk.datadome.co client-api.arkoselabs.com player-auth.services.api.unity.com`,
  push: `1-courier.push.apple.com init.push.apple.com fcm.googleapis.com fcmtoken.googleapis.com
    iid.googleapis.com device-provisioning.googleapis.com firebaseinstallations.googleapis.com
    mtalk.google.com onesignal.com api.onesignal.com device-api.urbanairship.com
    remote-data.urbanairship.com device-api.asnapieu.com user.jpush.cn tsis.jpush.cn sis.jpush.io
    sdk-conf.getui.com sdk.open.talk.gepush.com sdk.open.talk.igexin.com msg.umengcloud.com
    api.tpns.tencent.com mpush-api.aliyun.com sdk.iad-01.braze.com sdk.fra-01.braze.eu wzrkt.com
    eu1.clevertap-prod.com sdk-01.moengage.com api.leanplum.com api.iterable.com cp.pushwoosh.com
    ws.batch.com api.pushy.me api.wonderpush.com consumer.exacttargetapis.com
    sns.eu-central-1.amazonaws.com pinpoint.us-east-1.amazonaws.com exp.host`,
  payment: `buy.itunes.apple.com apple-pay-gateway.apple.com pay.google.com api.stripe.com
    js.stripe.com m.stripe.com m.stripe.network api-m.paypal.com c.paypal.com b.stats.paypal.com
    www.paypalobjects.com api.braintreegateway.com payments.braintree-api.com
    checkoutshopper-live.adyen.com pci-connect.squareup.com js.klarna.com api.razorpay.com
    securegw.paytm.in api.mercadopago.com mobilegw.alipay.com ynuf.alipay.com api.mch.weixin.qq.com
    payments-de.amazon.com centinelapi.cardinalcommerce.com api.revenuecat.com api.adapty.io
    production.plaid.com h.online-metrix.net m.api.forter.com ssl.kaptcha.com`,
  map: `gsp-ssl.ls.apple.com cdn.apple-mapkit.com maps.googleapis.com maps.gstatic.com
    clients4.google.com api.mapbox.com config.mapbox.com restapi.amap.com adiu.amap.com
    apiinit.amap.com api.map.baidu.com loc.map.baidu.com apikey.map.qq.com vector.hereapi.com
    api.tomtom.com tile.openstreetmap.org api-maps.yandex.ru startup.mobile.yandex.net
    dapi.kakao.com map.pstatic.net dev.virtualearth.net`,
  'deep link': `acme.app.link api2.branch.io acme.onelink.me acme.adj.st acme.go.link acme.sng.link
    app-site-association.cdn-apple.com`,
  'start-up': `firebaseremoteconfig.googleapis.com firebaseremoteconfigrealtime.googleapis.com
    clientstream.launchdarkly.com codepush.appcenter.ms u.expo.dev cdn.cookielaw.org
    ocsp.digicert.com ${SYSTEM_SERVICES.flatMap((service) => service.domains).join(' ')}`,
};

test.each(Object.entries(ESSENTIAL_HOSTS))('no bundled list blocks %s hosts', (_, hosts) => {
  expect(words(hosts).filter(isOnTop50)).toEqual([]);
  expect(words(hosts).filter((host) => isOnFullList(host) && !breaksApps(host))).toEqual([]);
});

test('the Top 50 holds fifty separate trackers, each blocked and each with its owner explained', () => {
  expect(new Set(TOP_50).size).toBe(50);
  for (const domain of TOP_50) {
    expect(coveredBy(TOP_50.filter((other) => other !== domain))(domain), domain).toBe(false);
    expect(breaksApps(domain), domain).toBe(false);
    expect(lookUp(domain), domain).toMatchObject({
      domain,
      category: expect.any(String),
      company: { about: expect.any(String) },
    });
  }
});

test('the Top 50 covers subdomains, on label boundaries', () => {
  expect(isOnTop50('googleads.g.doubleclick.net')).toBe(true);
  expect(isOnTop50('notdoubleclick.net')).toBe(false);
  expect(isOnTop50('apple.com')).toBe(false);
});

test('the full list is the Top 50, then every other tracker', () => {
  const trackers = allEntries().filter((entry) => entry.category);
  expect(fullList().slice(0, 50)).toEqual(TOP_50);
  expect(fullList().sort()).toEqual(trackers.map((entry) => entry.domain).sort());
});

test.each(TRACKER_CATEGORIES)('%s has at least fifty domains', (category) => {
  const entries = allEntries().filter((entry) => entry.category === category);
  expect(entries.length).toBeGreaterThanOrEqual(50);
});
