import type { App } from '../app';

export type PurchaseOutcome = 'unlocked' | 'cancelled' | 'pending' | 'notAllowed' | 'failed';
export type RestoreOutcome = 'unlocked' | 'cancelled' | 'notFound' | 'failed';

/** The one-time unlock. No method throws. */
export interface Entitlements {
  /** Null unless the store is sure: a wrong "no" would purge 83 days of history. */
  isPro(): Promise<boolean | null>;
  /** As the store writes it for this user. Null if it cannot be reached. */
  price(): Promise<string | null>;
  purchase(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in, so only a button calls it. */
  restore(): Promise<RestoreOutcome>;
  /** Tells of a change that the app did not ask for. Returns the function that unsubscribes. */
  onChange(listener: () => void): () => void;
}

async function recordPurchase(app: App, isPro: boolean): Promise<void> {
  await app.changeInstall({ isPro }).catch((error) => {
    app.update({ isPurchaseInDoubt: true });
    throw error;
  });
}

/** Asks the store, if something may have changed since it last did, and waits for its answer. */
export const followPurchase = (app: App): Promise<void> =>
  app.purchaseTurn.runExclusive(async () => {
    const { isPurchaseInDoubt, install } = app.state;
    if (!isPurchaseInDoubt) return;
    app.update({ isPurchaseInDoubt: false });
    const isPro = (await app.ports.entitlements?.isPro()) ?? install.isPro;
    // Compared with what was known before, so that a slow answer cannot undo a purchase made since.
    if (isPro !== install.isPro) await recordPurchase(app, isPro);
  });

export async function unlock(
  app: App,
  way: 'purchase' | 'restore',
): Promise<PurchaseOutcome | RestoreOutcome> {
  const outcome = (await app.ports.entitlements?.[way]()) ?? 'failed';
  if (outcome === 'unlocked') await recordPurchase(app, true);
  return outcome;
}
