import type { Entitlements } from '../../src/app/account/entitlements';
import type { SimulatedPhone } from './simulated-phone';

const SAMPLE_PRICE = '$9.99';
const OWNERSHIP = { none: null, pending: null, elsewhere: null, owned: true, refunded: false };

/** The App Store, answering as the phone's state says. */
export const simulatedStore = (phone: SimulatedPhone): Entitlements => ({
  isPro: async () => (phone.state.isOffline ? null : OWNERSHIP[phone.state.purchase]),
  price: async () => (phone.state.isOffline ? null : SAMPLE_PRICE),
  async purchase() {
    const { isOffline, purchaseAnswer } = phone.state;
    if (isOffline) return 'failed';
    if (purchaseAnswer === 'unlocked') phone.set({ purchase: 'owned' });
    if (purchaseAnswer === 'pending') phone.set({ purchase: 'pending' });
    return purchaseAnswer;
  },
  async restore() {
    if (phone.state.isOffline) return 'failed';
    if (phone.state.purchase === 'elsewhere') phone.set({ purchase: 'owned' });
    return phone.state.purchase === 'owned' ? 'unlocked' : 'notFound';
  },
  onChange: (listener) =>
    phone.store.subscribe((state, before) => {
      if (state.purchase !== before.purchase) listener();
    }),
});
