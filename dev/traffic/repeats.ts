import type { App } from '../../src/app/app';
import { oldestDayOf } from '../../src/app/retention';
import { type Booking, book } from '../../src/history/book';
import { endpointReader } from '../../src/history/destination';
import { LIVE } from '../../src/history/scope';
import { momentOf } from '../../src/model/time';
import type { Connection } from '../phone/simulated-phone';

export interface Repeated extends Connection {
  /** How many like connections it stands for. It has the bytes of them all. */
  times?: number;
}

/** The filter has logged each connection once. This adds its other times to history's totals. */
export async function bookRepeats(app: App, connections: Repeated[], outcomes: boolean[]) {
  const history = await app.history();
  const readEndpoint = endpointReader(await history.countries());
  const bookings = connections
    .map(({ appId, domain = null, ip = null, startedAt, times = 1 }, position): Booking => {
      const { at, day } = momentOf(history.clock, startedAt);
      const contacts = times - 1;
      const counts = { contacts, blocked: outcomes[position] ? 0 : contacts, bytes: 0 };
      return { appId, endpoint: readEndpoint(domain, ip), networkId: null, day, at, ...counts };
    })
    .filter(({ contacts, day }) => contacts > 0 && day >= oldestDayOf(app.state));
  await history.connection.transaction((db) => book(db, LIVE, bookings, history.classify));
}
