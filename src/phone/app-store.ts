import type * as ExpoIap from 'expo-iap';
import type { Entitlements, PurchaseOutcome } from '../app/account/entitlements';

const codeOf = (error: unknown) => (error instanceof Object && 'code' in error ? error.code : null);

const REFUSALS: ReadonlyMap<unknown, PurchaseOutcome> = new Map<
  `${ExpoIap.ErrorCode}`,
  PurchaseOutcome
>([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['iap-not-available', 'notAllowed'],
]);

/** The one-time unlock through expo-iap and StoreKit 2, which verifies each transaction. */
export function appStore(iap: typeof ExpoIap, productId: string): Entitlements {
  const isOurs = (purchase: ExpoIap.Purchase) => purchase.productId === productId;

  /** StoreKit hands a transaction over again until it is finished, so a failure here can wait. */
  async function finishTransactions(): Promise<void> {
    const unfinished = await iap.getPendingTransactionsIOS().catch(() => []);
    await Promise.allSettled(
      unfinished.filter(isOurs).map((purchase) => iap.finishTransaction({ purchase })),
    );
  }

  // StoreKit answers from a copy on the phone, which is simply empty when signed out or not yet
  // fetched. Only a revoked transaction, after a refund, is a definite "no".
  async function readOwnership(): Promise<boolean | null> {
    await iap.initConnection();
    const transactions = (await iap.getAllTransactionsIOS()).filter(isOurs);
    await finishTransactions();
    if (transactions.length === 0) return null;
    return transactions.some(({ revocationDateIOS }) => !revocationDateIOS);
  }

  async function readPrice(): Promise<string | null> {
    await iap.initConnection();
    const products = await iap.fetchProducts({ skus: [productId], type: 'in-app' });
    return products?.[0]?.displayPrice ?? null;
  }

  return {
    isPro: () => readOwnership().catch(() => null),
    price: () => readPrice().catch(() => null),
    async purchase() {
      try {
        await iap.initConnection();
        const request = { apple: { sku: productId } };
        const bought = await iap.requestPurchase({ request, type: 'in-app' });
        await finishTransactions();
        return [bought ?? []].flat().some(isOurs) ? 'unlocked' : 'failed';
      } catch (error) {
        return REFUSALS.get(codeOf(error)) ?? 'failed';
      }
    },
    async restore() {
      try {
        await iap.initConnection();
        await iap.syncIOS();
        return (await readOwnership()) ? 'unlocked' : 'notFound';
      } catch (error) {
        return REFUSALS.get(codeOf(error)) === 'cancelled' ? 'cancelled' : 'failed';
      }
    },
    // Tells of late approvals. The library drops refunds here, so the app asks whenever it opens.
    onChange(listener) {
      const subscription = iap.purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },
  };
}
