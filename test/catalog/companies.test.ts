import { expect, test } from 'vitest';
import { companyById, entriesOf, foreignDomainsUnder, lookUp } from '../../src/catalog/companies';

test.each([
  ['googleads.g.doubleclick.net', 'Google', 'advertising'],
  ['region1.app-analytics-services.com', 'Google', 'analytics'],
  ['fonts.googleapis.com', 'Google', null],
  ['firebaselogging-pa.googleapis.com', 'Google', 'telemetry'],
  ['init.supersonicads.com', 'Unity', 'advertising'],
  ['m.data.mob.com', 'MobTech', 'analytics'],
  ['devs.data.mob.com', 'MobTech', 'fingerprinting'],
])('the most specific entry files %s under %s as %s', (host, name, category) => {
  expect(lookUp(host)).toMatchObject({ company: { name }, category });
});

test.each(['notdoubleclick.net', 'doubleclick.net.example.com', 'net', 'constructor', ''])(
  '"%s" belongs to nobody',
  (host) => expect(lookUp(host)).toBeNull(),
);

test('a customer’s server is named after its host, and marked', () => {
  expect(lookUp('d111111abcdef8.cloudfront.net')).toMatchObject({
    company: { id: 'amazon' },
    hosting: true,
  });
  expect(lookUp('www.amazon.com')).toMatchObject({ hosting: false });
});

test('a company is found by its id, and a stored id that is gone finds nothing', () => {
  expect(companyById('meta')?.name).toBe('Meta');
  expect(entriesOf('meta').map((entry) => entry.domain)).toContain('whatsapp.net');
  expect(companyById('constructor')).toBeNull();
  expect(entriesOf('constructor')).toEqual([]);
});

test('other companies’ domains beneath a company’s are listed', () => {
  expect(foreignDomainsUnder('akamai')).toContain('inmobisdk-a.akamaihd.net');
  expect(foreignDomainsUnder('meta')).toEqual([]);
});
