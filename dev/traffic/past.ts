import { DAY, wallClockDate } from '../../src/model/time';
import type { Path } from '../phone/simulated-filter';
import type { Connection, SimulatedPhone } from '../phone/simulated-phone';
import { type Progress, play, type Stage } from './play';
import { sampleVisits } from './sample';

const BATCH = 250;
const HOURS_ON_CELLULAR = new Set([8, 9, 12, 13, 17, 18]);

interface Past {
  days: number;
  flowsPerDay: number;
}

function* batchesOf(
  { clock }: SimulatedPhone,
  { days, flowsPerDay }: Past,
): Generator<Connection[]> {
  const visits = sampleVisits(days);
  const start = clock.now() - days * DAY;
  const total = days * flowsPerDay;
  const waiting: Connection[] = [];
  for (let made = 0; made < total; made += BATCH) {
    while (waiting.length < BATCH) waiting.push(...visits.next().value);
    yield waiting.splice(0, Math.min(BATCH, total - made)).map((connection, at) => {
      const startedAt = start + Math.floor(((made + at + 1) * DAY) / flowsPerDay);
      const hour = wallClockDate(clock, startedAt).getHours();
      const path: Path = { type: HOURS_ON_CELLULAR.has(hour) ? 'cellular' : 'wifi', id: null };
      return { ...connection, startedAt, path };
    });
  }
}

/** Plays the sample apps' last days through the filter, up to now. */
export const loadPast = (stage: Stage, past: Past, progress?: Progress) =>
  play(stage, batchesOf(stage.phone, past), past.days * past.flowsPerDay, progress);
