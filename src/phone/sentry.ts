import { makeFetchTransport } from '@sentry/browser';
import { captureException, init } from '@sentry/react-native';
import type { SentrySdk } from '../app/crash/crash-reports';

/** The transport is the one that Sentry itself chooses when its native half is off. */
export const sentry: SentrySdk = { init, captureException, makeFetchTransport };
