import { domainsCovering } from '../model/host';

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

/** No list blocks these, except in browsers. They keep their category. */
export const KNOWN_TO_BREAK_APPS: readonly NeededDomain[] = [
  { domain: 'graph.facebook.com', why: 'Signing in with Facebook' },
  { domain: 'firebaseinstallations.googleapis.com', why: 'Notifications' },
];

const knownToBreak = new Set(KNOWN_TO_BREAK_APPS.map(({ domain }) => domain));

export const breaksApps = (host: string): boolean =>
  domainsCovering(host).some((domain) => knownToBreak.has(domain));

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
