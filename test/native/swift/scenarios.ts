// What happens on a phone: the user edits, apps connect, the network changes, time passes.
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../../src/model/time';
import {
  APPS,
  arbitraryFacts,
  arbitrarySetup,
  HOSTS,
  instant,
  NETWORKS,
} from '../../support/arbitraries';

const oneOf = (values) => fc.constantFrom(...values);
const record = (shape) => fc.record(shape, { noNullPrototype: true });
const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const mostly = (usual, unusual) => weighted([6, usual], [1, unusual]);
const textOf = (...units) => fc.string({ unit: oneOf(units), maxLength: 7 });

const appId = mostly(
  fc
    .tuple(
      oneOf(['', '.', 'ABCDE12345.', 'ABCDE12345.FGHIJ67890.']),
      oneOf(APPS),
      oneOf(['', '', '', '', '.Widgets', '.NSE.more', '.pro', '.ShareExtension', '.IntentsUI']),
    )
    .map((parts) => parts.join('')),
  textOf('.', '.', 'com', 'uk.co', 'ck', 'io.github', 'ABCDE12345', 'Example', 'clip', 'é', '"'),
);

const ODD_HOSTS = [
  ...[null, '', 'bücher.example.net', 'BÜCHER.example', '例え。jp', 'ｅxample.net', 'faß.de'],
  ...['ü.example/path', '192.168.1.9', '8.8.8.8', '1.2.3', 'fe80::1%en0', '::', 'a"b\\\n.net'],
  ...[63, 64].map((length) => `${'a'.repeat(length)}.example.net`),
  ...[121, 122].map((labels) => `${'a.'.repeat(labels)}example.net.`),
];

const spellings = (host) => [
  host,
  host,
  host,
  `x_1.${host}`,
  ` ${host.toUpperCase()}.`,
  `x${host}`,
];

const host = mostly(
  oneOf(HOSTS.flatMap(spellings)),
  fc.oneof(oneOf(ODD_HOSTS), textOf('.', 'a', 'Z', '1', '-', '_', ' ', 'example.net')),
);

const EDGES_OF_LOCAL = `
  10.0.0.1 172.15.0.1 172.16.0.1 172.31.0.1 172.32.0.1 192.168.0.1 127.0.0.1 169.254.0.1
  100.63.0.1 100.64.0.1 100.127.0.1 100.128.0.1 223.0.0.1 224.0.0.251 239.0.0.1 240.0.0.1
  255.255.255.255 0.0.0.0 :: ::1 ::2 fbff::1 fc00::1 fdff::1 fe00::1 fe80::1%en0 febf::1 fec0::1
  ff02::fb ::ffff:10.0.0.1 ::ffff:8.8.8.8 64:ff9b::a00:1 64:ff9b::808:808 10.0.0.1%en0 nonsense`;

const ip = weighted(
  [6, oneOf([null, '203.0.113.9', '2001:db8::9'])],
  [1, oneOf(EDGES_OF_LOCAL.trim().split(/\s+/))],
  [1, fc.ipV4()],
);

const bytes = oneOf([0, 1, 200, 799, 40_000, 400_000, 1_000_000]);
/** Picks one of the flows that are open. */
const flow = fc.nat(50);

const path = oneOf([
  ...NETWORKS.slice(0, 3),
  ...['wifi', 'hotspot', 'cellular', 'cellular', 'ethernet'].map((type) => ({ type, id: null })),
]);

const action = (kind, shape = {}) => record({ kind: fc.constant(kind), ...shape });

const event = weighted(
  [20, action('open', { appId, host, ip })],
  [10, action('data', { flow, bytes, isInbound: fc.boolean() })],
  [12, action('close', { flow, bytes })],
  [2, action('path', { path })],
  [2, action('wait', { time: oneOf([1, 999, MINUTE, MINUTE, 30 * MINUTE, -HOUR]) })],
);

/** Starts with new rules, at a time that may lie before the last, or years after the rules were made. */
const episode = record({
  setup: mostly(fc.constant(null), arbitrarySetup),
  facts: arbitraryFacts,
  isWiped: mostly(fc.constant(false), fc.boolean()),
  wifiId: oneOf([null, null, 'home', 'office']),
  at: instant,
  leap: mostly(fc.constant(0), oneOf([-400, 27, 365, 2000])).map((days) => days * DAY),
  utcOffset: oneOf([0, 0, 60, -480, 345]),
  events: fc.array(event, { minLength: 60, maxLength: 60 }),
});

export const scenario = record({
  setup: arbitrarySetup,
  episodes: fc.array(episode, { minLength: 8, maxLength: 8 }),
});
