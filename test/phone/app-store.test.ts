import { expect, test } from 'vitest';
import { appStore } from '../../src/phone/app-store';

const BOUGHT = { id: '1', productId: 'pro' };
const REFUNDED = { id: '2', productId: 'pro', revocationDateIOS: 1_800_000_000_000 };

const failWith = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

/** Our side of the store, against answers shaped as expo-iap's types say. */
function storeWith(transactions, answers = {}) {
  const finished = [];
  const iap = {
    initConnection: async () => true,
    getAllTransactionsIOS: async () => transactions,
    getPendingTransactionsIOS: async () => transactions,
    finishTransaction: async ({ purchase }) => finished.push(purchase),
    fetchProducts: async () => [{ id: 'pro', displayPrice: '9,99 €' }],
    requestPurchase: async () => BOUGHT,
    syncIOS: async () => true,
    ...answers,
  };
  return { ...appStore(iap, 'pro'), finished };
}

test.each([
  ['nothing', [], null],
  ['another product', [{ productId: 'tip' }], null],
  ['a purchase', [BOUGHT], true],
  ['a refund', [REFUNDED], false],
  ['a refund and a new purchase', [REFUNDED, BOUGHT], true],
])('a store that knows of %s', async (_, transactions, isPro) => {
  const store = storeWith(transactions);
  expect(await store.isPro()).toBe(isPro);
  expect(await store.restore()).toBe(isPro ? 'unlocked' : 'notFound');
});

test('a store that fails gives no answer', async () => {
  const store = storeWith([REFUNDED], { initConnection: failWith('network-error') });
  expect([await store.isPro(), await store.price()]).toEqual([null, null]);
  expect([await store.purchase(), await store.restore()]).toEqual(['failed', 'failed']);
});

test('the price is the store’s own text', async () => {
  expect(await storeWith([]).price()).toBe('9,99 €');
  expect(await storeWith([], { fetchProducts: async () => [] }).price()).toBeNull();
});

test.each(['purchase', 'isPro'])('%s finishes the transaction', async (method) => {
  const store = storeWith([BOUGHT]);
  await store[method]();
  expect(store.finished).toEqual([BOUGHT]);
});

test('a purchase counts even if it cannot be finished yet', async () => {
  const store = storeWith([BOUGHT], { finishTransaction: failWith('unknown') });
  expect([await store.purchase(), await store.isPro()]).toEqual(['unlocked', true]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['iap-not-available', 'notAllowed'],
])('the error %s means %s', async (code, outcome) => {
  expect(await storeWith([], { requestPurchase: failWith(code) }).purchase()).toBe(outcome);
});

test('only restoring asks the user to sign in', async () => {
  const store = storeWith([BOUGHT], { syncIOS: failWith('user-cancelled') });
  expect([await store.isPro(), await store.restore()]).toEqual([true, 'cancelled']);
});
