import { inSlices } from '../../src/model/slices';
import { type Clock, DAY, momentOf, wallClockDate } from '../../src/model/time';
import type { Path } from '../phone/simulated-filter';
import type { Connection } from '../phone/simulated-phone';
import { BATCH, type Progress, play, type Stage } from './play';
import type { Repeated } from './repeats';
import { endingAt, sampleVisits } from './sample';

const HOURS_ON_CELLULAR = new Set([8, 9, 12, 13, 17, 18]);
const PLAYED_SINGLY = 10_000;

interface Past {
  days: number;
  flowsPerDay: number;
  /** About this many of the newest are played one by one, and those before them by the day. */
  singly?: number;
}

interface Visit {
  connections: Connection[];
  end: number;
  path: Path;
}

/** Stretches and squeezes a count of days, so that some days are busier than others. */
const uneven = (days: number) => days + 0.16 * Math.sin(1.9 * days) + 0.2 * Math.sin(0.7 * days);

function* visitsOver(clock: Clock, { days, flowsPerDay }: Past) {
  const visits = sampleVisits(days);
  const now = clock.now();
  for (let left = days * flowsPerDay; left > 0;) {
    const connections = visits.next().value.slice(-left);
    left -= connections.length;
    const end = now - Math.round((uneven(left / flowsPerDay) / uneven(days)) * days * DAY);
    const hour = wallClockDate(clock, end).getHours();
    const path: Path = { type: HOURS_ON_CELLULAR.has(hour) ? 'cellular' : 'wifi', id: null };
    yield { connections, end, path, left };
  }
}

/** Joins a day's like connections into one that has all their bytes. */
function* folding(visits: Visit[]): Generator<void, Repeated[]> {
  const startedAt = visits[Math.floor(visits.length / 2)]?.end;
  const folded = new Map<string, Connection & Record<'bytesIn' | 'bytesOut' | 'times', number>>();
  for (const { connections, path } of visits.sort((a, b) =>
    a.path.type.localeCompare(b.path.type),
  )) {
    for (const { appId, domain, ip, bytesIn = 0, bytesOut = 0 } of connections) {
      const key = `${path.type} ${appId} ${domain ?? ip}`;
      const sum = folded.get(key) ?? {
        appId,
        domain,
        ip,
        path,
        startedAt,
        bytesIn: 0,
        bytesOut: 0,
        times: 0,
      };
      sum.bytesIn += bytesIn;
      sum.bytesOut += bytesOut;
      sum.times += 1;
      folded.set(key, sum);
    }
    yield;
  }
  return [...folded.values()];
}

async function* batchesOf(clock: Clock, past: Past): AsyncGenerator<Repeated[]> {
  const dayOf = ({ end }: Visit) => momentOf(clock, end).day;
  const toFold: Visit[] = [];
  const batch: Connection[] = [];
  for (const visit of visitsOver(clock, past)) {
    const { connections, end, path, left } = visit;
    const isRecent = left < (past.singly ?? PLAYED_SINGLY);
    if (toFold[0] && (isRecent || dayOf(toFold[0]) !== dayOf(visit))) {
      yield await inSlices(folding(toFold.splice(0)));
    }
    if (isRecent) batch.push(...endingAt(connections, end).map((each) => ({ ...each, path })));
    else toFold.push(visit);
    if (batch.length >= BATCH || left === 0) yield batch.splice(0);
  }
}

/** Plays the sample apps' last days through the filter, up to now. */
export const loadPast = (stage: Stage, past: Past, progress?: Progress) =>
  play(stage, batchesOf(stage.phone.clock, past), past.days * past.flowsPerDay, progress);
