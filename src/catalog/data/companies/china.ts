import type { Listings } from '../listing';

export const CHINA: Listings = {
  '51la': { name: '51.LA', analytics: '51.la' },
  adview: { name: 'AdView', advertising: 'adview.cn' },
  alibaba: {
    name: 'Alibaba',
    about:
      'Runs Taobao, AliExpress, Amap and a cloud. Its Umeng kit reports usage from many Chinese apps.',
    advertising: 'tanx.com alimama.com optimus-ads.amap.com',
    analytics: `umeng.com umeng.co log.umsns.com umtrack.com cnzz.com mmstat.com ut.taobao.com
      adash.m.taobao.com adash.man.aliyuncs.com applog.uc.cn`,
    fingerprinting: 'ynuf.aliapp.org umdc.aliapp.org',
    telemetry: 'beacon-api.aliyuncs.com arms-retcode.aliyuncs.com',
    services: `alibaba.com alibaba-inc.com 1688.com taobao.com tmall.com tbcdn.cn alicdn.com
      aliexpress.com aliexpress-media.com aliapp.org aliyun.com alibabacloud.com goofish.com
      cainiao.com ele.me amap.com autonavi.com youku.com ykimg.com dingtalk.com uc.cn ucweb.com
      quark.cn lazada.com umengcloud.com umsns.com`,
    hosting: 'aliyuncs.com alikunlun.com',
  },
  analysys: { name: 'Analysys', analytics: 'analysys.cn' },
  'ant-group': {
    name: 'Ant Group',
    about: 'Runs Alipay, which many apps use for payment and sign-in.',
    telemetry: 'alipaylog.com',
    services: 'alipay.com alipay.cn alipayobjects.com alipayplus.com antgroup.com',
  },
  aurora: {
    name: 'Aurora Mobile',
    about:
      'Sends many Chinese apps’ notifications as JPush, and sells insights drawn from their usage.',
    analytics: 'stats.jpush.cn gd-stats.jpush.cn ali-stats.jpush.cn',
    services: 'jpush.cn jpush.io jiguang.cn engagelab.com',
  },
  baidu: {
    name: 'Baidu',
    about:
      'Runs China’s largest search engine, and supplies apps with maps, ads and usage statistics.',
    advertising: `mobads.baidu.com mobads-logs.baidu.com pos.baidu.com cpro.baidu.com
      cpro.baidustatic.com eclick.baidu.com`,
    analytics: 'hm.baidu.com hmma.baidu.com dxp.baidu.com datax.baidu.com nsclick.baidu.com',
    fingerprinting: 'sofire.baidu.com',
    telemetry: 'crab.baidu.com',
    services: 'baidu.com bdstatic.com bdimg.com baidustatic.com baidupcs.com',
    hosting: 'bcebos.com baidubce.com',
  },
  bilibili: {
    name: 'Bilibili',
    advertising: 'cm.bilibili.com',
    analytics: 'data.bilibili.com dataflow.biliapi.com',
    services: 'bilibili.com biliapi.net biliapi.com bilivideo.com hdslb.com',
  },
  bytedance: {
    name: 'ByteDance',
    about:
      'Made TikTok, Douyin and CapCut, and shows ads in other apps through its Pangle network.',
    advertising: `pangle.io pangle-ads.com pangleglobal.com tiktokpangle.us
      tiktokpangle-cdn-us.com pangolin-sdk-toutiao.com pangolin-sdk-toutiao-b.com
      pangolin-sdk-toutiao1.com pglstatp-toutiao.com pangolin.snssdk.com pangolin16.sgsnssdk.com
      pangolin16.isnssdk.com sf3-ttcdn-tos.pstatp.com sf-tb-sg.ibytedtos.com csjplatform.com
      oceanengine.com ad.toutiao.com analytics.tiktok.com`,
    analytics: `tobsnssdk.com toblog.snssdk.com toblog.ctobsnssdk.com log.snssdk.com
      mcs.snssdk.com log.byteoversea.com`,
    fingerprinting: 'bds.snssdk.com bds-sg.byteoversea.com',
    telemetry: 'mon.snssdk.com mon.byteoversea.com mon.tiktokv.com mon.zijieapi.com',
    services: `bytedance.com tiktok.com tiktokv.com tiktokv.us tiktokv.eu tiktokcdn.com
      tiktokcdn-us.com tiktokcdn-eu.com ttwstatic.com musical.ly byteoversea.com ibytedtos.com
      ibyteimg.com byteimg.com snssdk.com sgsnssdk.com isnssdk.com pstatp.com zijieapi.com
      douyin.com douyinpic.com douyinvod.com douyincdn.com amemv.com toutiao.com ixigua.com
      capcut.com capcutapi.com feishu.cn larksuite.com`,
    hosting: 'volces.com',
  },
  'china-mobile': {
    name: 'China Mobile',
    about: 'A mobile carrier. Apps use it to sign you in by your phone number.',
    services: 'cmpassport.com 10086.cn',
  },
  didi: { name: 'DiDi', services: 'xiaojukeji.com didiglobal.com diditaxi.com.cn didistatic.com' },
  domob: { name: 'Domob', advertising: 'domob.cn' },
  getui: {
    name: 'Getui',
    about: 'Sends many Chinese apps’ notifications, and builds audience profiles from their usage.',
    services: 'getui.com getui.net getui.cn gepush.com igexin.com',
  },
  gridsum: { name: 'Gridsum', analytics: 'gridsumdissector.com' },
  growingio: {
    name: 'GrowingIO',
    about: 'A Chinese service that records taps and screens for app makers.',
    analytics: 'growingio.com giocdn.com',
  },
  huawei: {
    name: 'Huawei',
    analytics: 'dt.hicloud.com dt.dbankcloud.cn dt.dbankcloud.com',
    services: 'huawei.com hicloud.com dbankcloud.com dbankcloud.cn dbankcdn.com',
    hosting: 'myhuaweicloud.com',
  },
  ipinyou: { name: 'iPinYou', advertising: 'ipinyou.com' },
  iqiyi: { name: 'iQIYI', services: 'iqiyi.com qiyi.com iqiyipic.com iq.com' },
  jd: {
    name: 'JD.com',
    analytics: 'mercury.jd.com uranus.jd.com',
    services: 'jd.com 360buy.com 360buyimg.com jdpay.com 300hu.com',
  },
  joyy: { name: 'JOYY', advertising: 'ads.bigo.sg', services: 'bigo.sg bigo.tv likee.video' },
  kuaishou: {
    name: 'Kuaishou',
    about: 'Runs short-video apps, also as Kwai, and shows ads in other apps.',
    advertising: 'e.kuaishou.com e.kuaishou.cn adkwai.com adukwai.com',
    services: 'kuaishou.com kwai.com kwai.net kwimgs.com yximgs.com gifshow.com ksapisrv.com',
  },
  leancloud: { name: 'LeanCloud', hosting: 'leancloud.cn lncld.net lncldglobal.com' },
  linkedme: { name: 'LinkedME', services: 'lkme.cc' },
  meiqia: { name: 'Meiqia', services: 'meiqia.com' },
  meituan: {
    name: 'Meituan',
    analytics: 'lx.meituan.net',
    services: 'meituan.com meituan.net sankuai.com dianping.com dpfile.com',
  },
  miaozhen: { name: 'Miaozhen', advertising: 'miaozhen.com admaster.com.cn' },
  mobgi: { name: 'MobGi', advertising: 'mobgi.com' },
  mobtech: {
    name: 'MobTech',
    about:
      'Gives Chinese apps free sharing and sign-in kits, and builds marketing profiles from the data they gather.',
    analytics: 'data.mob.com d.mob.com',
    fingerprinting: 'devs.data.mob.com',
    telemetry: 'exc.mob.com',
    services: 'mob.com',
  },
  netease: {
    name: 'NetEase',
    about:
      'Runs games, mail and music in China, and supplies other apps with chat and security checks.',
    advertising: 'ad.bn.netease.com',
    analytics: 'da.netease.com hubble.netease.com analytics.163.com',
    telemetry: 'mam.netease.com',
    services: `netease.com netease.im 163.com 126.com 126.net 127.net 163yun.com qiyukf.com
      youdao.com easebar.com`,
  },
  openinstall: { name: 'openinstall', services: 'openinstall.io openinstall.com' },
  pdd: {
    name: 'PDD Holdings',
    about: 'Runs the shopping apps Temu and Pinduoduo.',
    services: 'temu.com kwcdn.com pinduoduo.com yangkeduo.com pddpic.com',
  },
  qiniu: { name: 'Qiniu', hosting: 'qiniu.com qiniucdn.com qiniup.com qbox.me clouddn.com' },
  rongcloud: {
    name: 'RongCloud',
    analytics: 'stats.cn.ronghub.com',
    services: 'ronghub.com rongcloud.cn',
  },
  'sensors-data': { name: 'Sensors Data', analytics: 'sensorsdata.cn' },
  sigmob: { name: 'Sigmob', advertising: 'sigmob.cn sigmob.com' },
  sobot: { name: 'Sobot', services: 'sobot.com' },
  talkingdata: {
    name: 'TalkingData',
    about: 'A Chinese analytics firm that profiles phones across the apps that carry its kit.',
    analytics: 'xdrig.com talkingdata.com talkingdata.net cpatrk.net',
  },
  tencent: {
    name: 'Tencent',
    about:
      'Runs WeChat, QQ and many games, and supplies other apps with ads, sign-in and Bugly crash reports.',
    advertising: 'gdt.qq.com e.qq.com l.qq.com gdtimg.com ugdtimg.com pgdt.gtimg.cn',
    analytics: `pingma.qq.com pingjs.qq.com pingtas.qq.com mta.qq.com beacon.qq.com h.trace.qq.com
      btrace.qq.com`,
    fingerprinting: 'snowflake.qq.com',
    telemetry: `bugly.qq.com bugly.qcloud.com rmonitor.qq.com rqd.qq.com aegis.qq.com
      crashsight.qq.com crashsight.wetest.net`,
    services: `qq.com tencent.com tencent.cn tencent-cloud.com tencent-cloud.net
      tencentcloudapi.com qcloud.com wechat.com weixin.com weixinbridge.com servicewechat.com
      tenpay.com gtimg.com gtimg.cn idqqimg.com qpic.cn qlogo.cn tencentmusic.com kugou.com
      kuwo.cn sogou.com pubgmobile.com`,
    hosting: 'myqcloud.com tencentcs.com',
  },
  thinkingdata: { name: 'ThinkingData', analytics: 'thinkingdata.cn' },
  trip: {
    name: 'Trip.com Group',
    services: 'trip.com tripcdn.com ctrip.com c-ctrip.com qunar.com skyscanner.net',
  },
  weibo: {
    name: 'Weibo',
    about: 'A Chinese social network whose kit gives other apps sign-in and sharing.',
    advertising: 'biz.weibo.com uve.weibo.com sax.sina.com.cn',
    analytics: 'beacon.sina.com.cn',
    services: 'weibo.com weibo.cn weibocdn.com sina.com sina.com.cn sina.cn sinaimg.cn',
  },
  xiaohongshu: { name: 'Xiaohongshu', services: 'xiaohongshu.com xhscdn.com' },
  xiaomi: {
    name: 'Xiaomi',
    advertising: 'ad.xiaomi.com ad.intl.xiaomi.com',
    analytics: 'mistat.xiaomi.com tracking.miui.com tracking.intl.miui.com',
    services: 'xiaomi.com xiaomi.net mi.com miui.com',
  },
  ximalaya: {
    name: 'Ximalaya',
    advertising: 'adse.ximalaya.com',
    services: 'ximalaya.com xmcdn.com',
  },
  youmi: { name: 'Youmi', advertising: 'youmi.net' },
  zhihu: { name: 'Zhihu', services: 'zhihu.com zhimg.com' },
  zhuge: { name: 'Zhuge', analytics: 'zhugeio.com' },
};
