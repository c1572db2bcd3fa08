import type { App } from '../../src/app/app';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { bookRepeats, type Repeated } from './repeats';

/** About as many connections as the filter decides without holding up the page. */
export const BATCH = 250;
/** The app takes the log in this often, so that the log stays small. */
const SETTLE_EVERY = 10_000;

export interface Stage {
  phone: SimulatedPhone;
  app(): Promise<App>;
  settle(): Promise<void>;
}

export interface Progress {
  signal: AbortSignal;
  report(share: number): void;
}

export interface Played {
  count: number;
  blocked: number;
}

/** Sends connections through the filter a batch at a time, leaving the page free in between. */
export async function play(
  { phone, app, settle }: Stage,
  batches: AsyncIterable<Repeated[]>,
  total: number,
  progress?: Progress,
): Promise<Played> {
  const played = { count: 0, blocked: 0 };
  let settledAt = 0;
  for await (const batch of batches) {
    if (progress?.signal.aborted) break;
    const outcomes = await phone.connect(batch);
    if (batch.some(({ times }) => times)) await bookRepeats(await app(), batch, outcomes);
    for (const [position, { times = 1 }] of batch.entries()) {
      played.count += times;
      if (!outcomes[position]) played.blocked += times;
    }
    progress?.report(played.count / total);
    if (played.count - settledAt < SETTLE_EVERY) continue;
    await settle();
    settledAt = played.count;
  }
  // The connections may have taken the filter to another network.
  const { isOffline } = phone.state;
  await phone.join();
  phone.set({ isOffline });
  await settle();
  return played;
}
