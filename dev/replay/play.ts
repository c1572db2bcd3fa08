import type { App } from '../../src/app/app';
import { catchUp, followPhone } from '../../src/app/catch-up';
import { WATCH_TIME } from '../../src/history/aftermath';
import { CHUNK_BYTES } from '../../src/history/json-lines';
import { ingestLog } from '../../src/history/log/ingest';
import { importReport } from '../../src/history/reports/import';
import { looksLikeReport } from '../../src/history/reports/record';
import { LIVE, type Source } from '../../src/history/scope';
import { InputError } from '../../src/model/errors';
import type { PickedFile } from '../../src/model/picked-file';
import { MINUTE, momentOf } from '../../src/model/time';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { readAttempts, type TimedConnection } from './attempts';

const MAX_LEADING_BAD_LINES = 100_000;

type Warn = (message: string) => void;

/** The file's attempts. Warnings wait for the first good line: a wrong file gets just one. */
async function* goodAttempts(app: App, file: PickedFile, warn: Warn) {
  const warnings: string[] = [];
  const noteBadLine = (number: number, why: string) => warnings.push(`line ${number}: ${why}`);
  let isUsable = false;
  for await (const attempts of readAttempts(file, app.state.setup.networks, noteBadLine)) {
    isUsable ||= attempts.length > 0;
    if (isUsable) for (const warning of warnings.splice(0)) warn(`Skipped ${warning}`);
    else if (warnings.length > MAX_LEADING_BAD_LINES) break;
    yield attempts;
  }
  if (isUsable) return;
  throw new InputError(
    `“${file.name}” holds no connection attempts (${warnings[0] ?? 'it is empty'}).`,
  );
}

async function playAttempts(app: App, phone: SimulatedPhone, file: PickedFile, warn: Warn) {
  const waiting: TimedConnection[] = [];
  /** When the last block that awaits its judgement is due. */
  let judgedBy: number | null = null;
  async function connectWaiting() {
    const outcomes = await phone.connect(waiting);
    const blocked = waiting.splice(0).filter((_, position) => !outcomes[position]);
    for (const { startedAt } of blocked) judgedBy = Math.max(judgedBy ?? 0, startedAt + WATCH_TIME);
  }
  const ingestAll = async () => ingestLog(await app.history(), { wipeCount: 0, oldestDay: 0 });

  // History changes the rules only by judging a block, so without one it waits for the next day.
  async function moveClockTo(at: number) {
    await connectWaiting();
    const isNewDay = momentOf(phone.clock, at).day !== app.state.moment.day;
    const needsHistory = isNewDay || judgedBy !== null;
    // First, since moving the clock could put these lines beyond the retention.
    if (needsHistory) await ingestAll();
    await phone.setTime(at);
    await (needsHistory ? catchUp(app) : followPhone(app));
    if (judgedBy !== null && judgedBy <= at) judgedBy = null;
  }

  let previousAt = Number.NEGATIVE_INFINITY;
  for await (const attempts of goodAttempts(app, file, warn)) {
    for (const attempt of attempts) {
      if (Math.abs(attempt.startedAt - previousAt) >= MINUTE) await moveClockTo(attempt.startedAt);
      waiting.push(attempt);
      previousAt = attempt.startedAt;
    }
    await connectWaiting();
    await ingestAll();
  }
}

/** Plays a file of attempts, or imports an App Privacy Report. Says where history has put it. */
export async function play(
  app: App,
  phone: SimulatedPhone,
  file: PickedFile,
  warn: Warn,
): Promise<Source> {
  if (!looksLikeReport(await file.read(0, CHUNK_BYTES))) {
    await playAttempts(app, phone, file, warn);
    return LIVE;
  }
  const { report, badLineNumbers } = await importReport(await app.history(), file);
  for (const number of badLineNumbers)
    warn(`Skipped line ${number}: it is not a record of a report`);
  return report.id;
}
