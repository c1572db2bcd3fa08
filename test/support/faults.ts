import fc from 'fast-check';

/** Says what befalls each step, which is a call that changes something. They count from 0. */
type Plan = (step: number) => 'kill' | 'full disk' | null;

export const FAULTS = ['kill', 'full disk'] as const;

export const fromStep =
  (first, fault): Plan =>
  (step) =>
    step >= first ? fault : null;

/** Mostly calm, with a disk that is full now and then, and the odd kill. */
export function seeded(seed: number): Plan {
  const rolls = fc.sample(fc.noBias(fc.nat(29)), { seed, numRuns: 500 });
  return (step) => ['kill', 'full disk', 'full disk'][rolls[step]] ?? null;
}

const SYNCHRONOUS = ['settings', 'derived'];
const UNTOUCHED = ['config', 'clock', 'region', 'reportError', 'classify', 'canBeNeeded'];
const WRITING_SQL = /^\s*(insert|replace|update|delete|create table|commit|pragma)\b/;

function effectOf(call: string, [sql]: unknown[]) {
  if (/^database\.(exec|query)/.test(call)) return WRITING_SQL.test(sql) ? 'needs room' : null;
  if (/\.(set|replace)$/.test(call)) return 'needs room';
  return /\.(remove|recreate|wake|reload|schedule|cancel)$/.test(call) ? 'changes' : null;
}

/** Wraps the app's ports, or history's. They behave until `run` gives them a plan. */
export function withFaults(real) {
  let plan: Plan = () => null;
  let steps = 0;
  let wasStruck = false;
  let isKilled = false;
  let onKill = () => {};

  function strike(effect) {
    const fault = effect && !isKilled ? plan(steps++) : null;
    wasStruck ||= fault !== null;
    isKilled ||= fault === 'kill';
    if (isKilled) onKill();
    if (fault === 'full disk' && effect === 'needs room') throw new Error('The disk is full');
  }

  // Nothing that a killed app calls has an effect, and nothing that it awaits returns.
  const wrapped = (port, name, call) =>
    SYNCHRONOUS.includes(port)
      ? (...values) => {
          strike(effectOf(name, values));
          if (isKilled) throw new Error('Killed');
          return call(...values);
        }
      : async (...values) => {
          strike(effectOf(name, values));
          return isKilled ? new Promise(() => {}) : call(...values);
        };

  const ports = { ...real };
  for (const [name, port] of Object.entries(real)) {
    if (UNTOUCHED.includes(name) || !(port instanceof Object)) continue;
    const methods = Object.keys(port).map((key) => [
      key,
      wrapped(name, `${name}.${key}`, port[key]),
    ]);
    ports[name] =
      typeof port === 'function' ? wrapped(name, name, port) : Object.fromEntries(methods);
  }

  /** Runs the job until it ends, fails or is killed. Afterwards the disk has room again. */
  async function run(faults: Plan, job: () => Promise<unknown>) {
    [plan, steps, wasStruck] = [faults, 0, false];
    const killed = new Promise((resolve) => {
      onKill = resolve;
    });
    await Promise.race([job(), killed]).catch((error) => {
      if (!wasStruck) throw error;
    });
    plan = () => null;
    // SQLite undoes an unfinished transaction when the file is next opened.
    if (isKilled) await real.database.exec('savepoint any; rollback');
    return { wasStruck, isKilled };
  }
  return { ports, run };
}
