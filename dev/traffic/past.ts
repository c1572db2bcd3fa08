import { DAY, wallClockDate } from '../../src/model/time';
import type { Path } from '../phone/simulated-filter';
import type { Connection, SimulatedPhone } from '../phone/simulated-phone';
import { BATCH, type Progress, play, type Stage } from './play';
import { endingAt, sampleVisits } from './sample';

const HOURS_ON_CELLULAR = new Set([8, 9, 12, 13, 17, 18]);

interface Past {
  days: number;
  flowsPerDay: number;
}

/** Stretches and squeezes a count of days, so that some days are busier than others. */
const uneven = (days: number) => days + 0.16 * Math.sin(1.9 * days) + 0.2 * Math.sin(0.7 * days);

function* batchesOf(
  { clock }: SimulatedPhone,
  { days, flowsPerDay }: Past,
): Generator<Connection[]> {
  const visits = sampleVisits(days);
  const now = clock.now();
  let batch: Connection[] = [];
  for (let left = days * flowsPerDay; left > 0;) {
    const visit = visits.next().value.slice(-left);
    left -= visit.length;
    const end = now - Math.round((uneven(left / flowsPerDay) / uneven(days)) * days * DAY);
    const hour = wallClockDate(clock, end).getHours();
    const path: Path = { type: HOURS_ON_CELLULAR.has(hour) ? 'cellular' : 'wifi', id: null };
    batch.push(...endingAt(visit, end).map((connection) => ({ ...connection, path })));
    if (batch.length < BATCH && left > 0) continue;
    yield batch;
    batch = [];
  }
}

/** Plays the sample apps' last days through the filter, up to now. */
export const loadPast = (stage: Stage, past: Past, progress?: Progress) =>
  play(stage, batchesOf(stage.phone, past), past.days * past.flowsPerDay, progress);
