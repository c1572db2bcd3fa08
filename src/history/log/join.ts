import type { Booking } from '../book';
import type { Endpoint } from '../destination';
import type { LoggedFlow } from './line';

/** The open line's host and address stand. The close line fills in what it lacked. */
function joinEndpoints(open: Endpoint, close: Endpoint): Endpoint {
  const located = open.ip === null ? close : open;
  const named = [open, close].find(({ kind }) => kind === 'host') ?? located;
  return { destination: named.destination, kind: named.kind, ip: located.ip, place: located.place };
}

const withClose = (open: LoggedFlow, close: LoggedFlow, endpoint: Endpoint): LoggedFlow => ({
  ...open,
  endpoint,
  endedAt: close.endedAt,
  bytesIn: close.bytesIn,
  bytesOut: close.bytesOut,
});

/** The flow with what a further line adds, or null if the line is a repeat. */
function joinLine(flow: LoggedFlow, line: LoggedFlow): LoggedFlow | null {
  if (flow.endedAt === null && !line.counted) {
    return withClose(flow, line, joinEndpoints(flow.endpoint, line.endpoint));
  }
  const isLateOpen = !flow.counted && line.counted;
  return isLateOpen ? withClose(line, flow, flow.endpoint) : null;
}

const contactOf = (flow: LoggedFlow, contacts: 1 | -1): Booking => ({
  appId: flow.appId,
  endpoint: flow.endpoint,
  networkId: flow.networkId,
  day: flow.day,
  at: flow.startedAt,
  contacts,
  blocked: flow.blocked ? contacts : 0,
  bytes: 0,
});

/** Bytes belong to the day and network of the line that reports them. */
const bytesOf = (flow: LoggedFlow, line: LoggedFlow): Booking => ({
  appId: flow.appId,
  endpoint: flow.endpoint,
  networkId: line.networkId,
  day: line.day,
  at: line.startedAt,
  contacts: 0,
  blocked: 0,
  bytes: line.bytesIn + line.bytesOut,
});

/** Joins lines to each other and to stored flows. Returns the flows to store and what to book. */
export function joinLines(
  lines: readonly LoggedFlow[],
  stored: ReadonlyMap<string | null, LoggedFlow>,
): { flows: LoggedFlow[]; bookings: Booking[] } {
  const changed = new Map<string | number, LoggedFlow>();
  const bookings: Booking[] = [];
  lines.forEach((line, position) => {
    const key = line.logId ?? position;
    const known = changed.get(key) ?? stored.get(line.logId);
    const flow = known ? joinLine(known, line) : line;
    const bringsBytes = known?.endedAt == null && line.bytesIn + line.bytesOut > 0;
    if (!flow || !(flow.counted || bringsBytes)) return;
    changed.set(key, flow);
    if (bringsBytes) bookings.push(bytesOf(flow, line));
  });

  // A close may bring the first address, and so move a contact that is already counted.
  for (const flow of changed.values()) {
    const before = stored.get(flow.logId);
    if (before?.counted) bookings.push(contactOf(before, -1));
    if (flow.counted) bookings.push(contactOf(flow, 1));
  }
  return { flows: [...changed.values()], bookings };
}
