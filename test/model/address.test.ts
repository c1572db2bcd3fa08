import { expect, test } from 'vitest';
import { isLocal, parseAddress } from '../../src/model/address';

test.each([
  ['10.1.2.3', true],
  ['172.31.255.255', true],
  ['172.32.0.0', false],
  ['127.0.0.1', true],
  ['169.254.1.1', true],
  ['192.168.1.9%en0', true],
  ['100.64.0.1', true],
  ['224.0.0.251', true],
  ['203.0.113.9', false],
  ['fe80::1%en0', true],
  ['fe80::1%pdp_ip0', true],
  ['fd00::1', true],
  ['::ffff:192.168.1.1', true],
  ['64:ff9b::a00:1', true],
  ['2001:db8::1', false],
])('%s is local: %s', (text, local) => {
  expect(isLocal(parseAddress(text))).toBe(local);
});

test.each(['::ffff:203.0.113.9', '64:ff9b::cb00:7109'])('%s carries an IPv4 address', (text) => {
  expect(String(parseAddress(text))).toBe('203.0.113.9');
});

test.each(['', '::', '0.0.0.0', '1.2.3', '12345', 'example.com'])('%j is no address', (text) => {
  expect(parseAddress(text)).toBeNull();
});
