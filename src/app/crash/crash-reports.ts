import type { BrowserOptions, makeFetchTransport } from '@sentry/browser';
import { InputError } from '../../model/errors';
import type { KeyValueStore, Ports } from '../ports';
import { installRecord, setupRecord } from '../records';
import { scrubEvent } from './scrub';

const MAX_REPORTS_PER_RUN = 20;

/** What Sentry's packages for the phone and for the browser have in common. */
export interface SentrySdk {
  init(options: ReturnType<typeof optionsFor>): unknown;
  captureException(error: unknown): unknown;
  makeFetchTransport: typeof makeFetchTransport;
}

type CrashPorts = Pick<Ports, 'config' | 'settings'>;
type Hooks = Pick<BrowserOptions, 'integrations' | 'beforeSend' | 'transport'>;

/** Those that catch errors and read their stacks. The others collect context. */
const INTEGRATIONS = new Set([
  'ReactNativeErrorHandlers',
  'NativeLinkedErrors',
  'GlobalHandlers',
  'LinkedErrors',
  'RewriteFrames',
  'Dedupe',
]);

function ownNamesIn(settings: KeyValueStore): string[] {
  const { networks, apps, profiles, groups } = setupRecord.loadOrReset(settings);
  return [
    ...networks.map(({ label }) => label),
    ...[...apps, ...profiles, ...groups].flatMap(({ name }) => name ?? []),
  ];
}

function optionsFor({ config, settings }: CrashPorts, makeTransport: typeof makeFetchTransport) {
  const scrubbed = new WeakSet<object>();
  const isScrubbed = ([, payload]: [unknown, unknown]) => scrubbed.has(Object(payload));
  const hooks: Hooks = {
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.has(name)),
    beforeSend(event, hint) {
      // If the user's choice cannot be read this throws, and nothing is sent.
      if (!installRecord.load(settings).sendsCrashReports) return null;
      hint.attachments = [];
      const report = scrubEvent(event, ownNamesIn(settings));
      scrubbed.add(report);
      return report;
    },
    // Sessions, logs, feedback and Sentry's own errors skip `beforeSend`. They end here.
    transport(options) {
      const { send, flush } = makeTransport(options);
      return {
        flush,
        send: async (envelope) => ([...envelope[1]].every(isScrubbed) ? send(envelope) : {}),
      };
    },
  };
  return {
    ...hooks,
    dsn: config.sentryDsn,
    release: `${config.ownAppId}@${config.appVersion}`,
    // The native SDK would send crashes, hangs and sessions by itself, past all of the above.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  };
}

/** Starts Sentry, if the build has a DSN. Gives the function that reports a caught fault, once. */
export function startCrashReports(sdk: SentrySdk, ports: CrashPorts): Ports['reportError'] {
  if (!ports.config.sentryDsn) return () => {};
  sdk.init(optionsFor(ports, sdk.makeFetchTransport));
  const reported = new Set<string>();
  return (error) => {
    const isNews = !(error instanceof InputError) && !reported.has(String(error));
    if (!isNews || reported.size >= MAX_REPORTS_PER_RUN) return;
    reported.add(String(error));
    sdk.captureException(error);
  };
}
