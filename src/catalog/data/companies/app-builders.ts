import type { Listings } from '../listing';

/** Platforms on which other businesses’ apps run. */
export const APP_BUILDERS: Listings = {
  '91app': { name: '91APP', analytics: 'track.91app.io', services: '91app.com 91app.io 91mai.com' },
  'appy-pie': { name: 'Appy Pie', services: 'appypie.com appexecutable.com' },
  attendify: { name: 'Attendify', services: 'attendify.com' },
  axway: { name: 'Axway', services: 'appcelerator.com' },
  buildfire: { name: 'Buildfire', services: 'buildfire.com' },
  como: { name: 'Como', services: 'como.com como-services.com bcomo.com' },
  cvent: { name: 'Cvent', services: 'cvent.com crowdcompass.com quickmobile.center' },
  dcloud: { name: 'DCloud', services: 'dcloud.net.cn dcloud.io' },
  goodbarber: {
    name: 'GoodBarber',
    services: 'goodbarber.com goodbarber.app ww-api.com ww-cdn.com',
  },
  guidebook: { name: 'Guidebook', services: 'guidebook.com' },
  magzter: { name: 'Magzter', services: 'magzter.com' },
  median: { name: 'Median', services: 'median.co gonative.io' },
  mindbody: {
    name: 'Mindbody',
    about: 'Runs the booking apps of many gyms and studios.',
    services: 'mindbodyonline.com mindbody.io fitnessmobileapps.com',
  },
  pagesuite: { name: 'PageSuite', services: 'pagesuite.com' },
  phorest: { name: 'Phorest', services: 'phorest.com phorest.me' },
  pugpig: { name: 'Pugpig', services: 'pugpig.com' },
  pushpay: { name: 'Pushpay', services: 'pushpay.com echurch.io' },
  subsplash: {
    name: 'Subsplash',
    about: 'Runs the apps of many churches.',
    services: 'subsplash.com',
  },
  tapcart: { name: 'Tapcart', services: 'tapcart.com tapcart.co' },
  tuya: {
    name: 'Tuya',
    about: 'Runs the servers behind many brands’ smart plugs, lights and cameras.',
    services: 'tuya.com tuyaeu.com tuyaus.com tuyacn.com',
  },
  yappli: { name: 'Yappli', services: 'yapp.li' },
  yinzcam: { name: 'YinzCam', services: 'yinzcam.com' },
  zinio: { name: 'Zinio', services: 'zinio.com ziniopro.com' },
};
