import { AD_EXCHANGES } from './companies/ad-exchanges';
import { ADS_IN_APPS } from './companies/ads-in-apps';
import { ANALYTICS } from './companies/analytics';
import { APP_BUILDERS } from './companies/app-builders';
import { ASIA_AND_RUSSIA } from './companies/asia-and-russia';
import { CHINA } from './companies/china';
import { COMMERCE } from './companies/commerce';
import { DIAGNOSTICS } from './companies/diagnostics';
import { FINGERPRINTING } from './companies/fingerprinting';
import { INFRASTRUCTURE } from './companies/infrastructure';
import { MEDIA } from './companies/media';
import { MESSAGING } from './companies/messaging';
import { PLATFORMS } from './companies/platforms';
import { SIGN_IN_AND_PAYMENTS } from './companies/sign-in-and-payments';
import type { Listings } from './listing';

export const LISTINGS_BY_THEME: readonly Listings[] = [
  AD_EXCHANGES,
  ADS_IN_APPS,
  ANALYTICS,
  APP_BUILDERS,
  ASIA_AND_RUSSIA,
  CHINA,
  COMMERCE,
  DIAGNOSTICS,
  FINGERPRINTING,
  INFRASTRUCTURE,
  MEDIA,
  MESSAGING,
  PLATFORMS,
  SIGN_IN_AND_PAYMENTS,
];
