import { expect, test } from 'vitest';
import { memoryStore } from '../../dev/phone/memory-storage';
import { filterControl } from '../../src/phone/filter';

function phoneThatAnswers(outcome, afterMilliseconds) {
  const phone = { isEnabled: false, now: 0 };
  const native = {
    isFilterEnabled: async () => phone.isEnabled,
    async enableFilter() {
      phone.now += afterMilliseconds;
      phone.isEnabled = outcome === 'enabled';
      return outcome;
    },
  };
  const store = memoryStore();
  return { phone, launch: () => filterControl(native, store, { now: () => phone.now }) };
}

test.each([
  ['enabled', 3000, 'on'],
  ['denied', 3000, 'refused'],
  ['denied', 50, 'unsupported'],
  ['unsupported', 3000, 'unsupported'],
])('%s after %i ms is %s, also at the next launch', async (outcome, milliseconds, permission) => {
  const { launch } = phoneThatAnswers(outcome, milliseconds);
  expect(await launch().permission()).toBe('off');
  expect(await launch().enable()).toBe(permission);
  expect(await launch().permission()).toBe(permission);
});

test('a phone on which a profile has run the filter is no longer called unable', async () => {
  const { phone, launch } = phoneThatAnswers('denied', 50);
  await launch().enable();
  phone.isEnabled = true;
  expect(await launch().permission()).toBe('on');
  phone.isEnabled = false;
  expect(await launch().permission()).toBe('off');
});
