import { Mutex } from 'async-mutex';
import type { Attempt } from '../../src/filter/attempt';
import { Decider, type Verdict } from '../../src/filter/decider';
import { initialFilterState, readFilterState, readLedger } from '../../src/filter/filter-state';
import { Ledger } from '../../src/filter/ledger';
import { Recorder, type RecorderEvent } from '../../src/filter/recorder';
import type { Rules } from '../../src/filter/rules';
import type { Notice } from '../../src/filter/snapshot';
import { type NetworkType, UNNAMED_NETWORKS } from '../../src/model/network';
import { type Clock, momentOf } from '../../src/model/time';
import { ActivityWriter } from './activity-writer';
import type { FilterFiles } from './memory-storage';
import { readRules } from './rules-reader';

/** A network as the filter sees it. `id` is null where it has no name for it. */
export interface Path {
  type: NetworkType;
  id: string | null;
}

/** What iOS tells the two providers. `at` is the clock's time unless it is given. */
export interface Providers {
  open(attempt: Attempt, at?: number): Verdict;
  data(attempt: Attempt, bytes: number): Verdict;
  close(attempt: Attempt, bytesIn: number, bytesOut: number, at?: number): void;
  changePath(path: Path, at?: number): void;
  isOn(path: Path): boolean;
  tick(): void;
}

/** The two extensions in one process: the real core, run on the real shared files. */
export class SimulatedFilter {
  private readonly turn = new Mutex();
  private readonly decider = new Decider();
  private readonly writer: ActivityWriter;
  private recorder: Recorder | null = null;
  private rules: Rules | null = null;
  private oldestDay = 0;

  constructor(
    private readonly files: FilterFiles,
    private readonly clock: Clock,
    private readonly notify: (notice: Notice, at: number) => void,
  ) {
    this.writer = new ActivityWriter(files);
  }

  async reloadRules(): Promise<void> {
    await this.turn.runExclusive(async () => {
      this.rules = await readRules(this.files, this.rules);
    });
  }

  /** Plays some events, then stores what they left. Undefined if there are no rules to run on. */
  run<Result>(play: (providers: Providers) => Result): Promise<Result | undefined> {
    return this.turn.runExclusive(async () => {
      this.rules ??= await readRules(this.files, null);
      if (!this.rules) return undefined;
      this.recorder ??= await this.resumeRecorder();
      const result = play(this.providersOn(this.rules, this.recorder));
      await this.writer.flush(this.recorder, this.oldestDay);
      return result;
    });
  }

  private async resumeRecorder(): Promise<Recorder> {
    const state = (await readFilterState(this.files)) ?? initialFilterState();
    return new Recorder(state, new Ledger(await readLedger(this.files, state.wipeCount)));
  }

  private providersOn(rules: Rules, recorder: Recorder): Providers {
    const { decider, clock } = this;
    const inputsAt = (at?: number) => ({
      rules,
      state: recorder.state,
      moment: momentOf(clock, at),
    });
    const record = (event: RecorderEvent, at = clock.now()) => {
      const { line, notices, oldestDay } = recorder.step(rules, momentOf(clock, at), event);
      if (line) this.writer.add(line);
      for (const notice of notices) this.notify(notice, at);
      this.oldestDay = oldestDay;
    };
    return {
      open(attempt, at) {
        const verdict = decider.open(inputsAt(at), attempt);
        record({ kind: 'open', attempt, blocked: verdict === 'block' }, at);
        return verdict;
      },
      data: (attempt, bytes) => decider.data(inputsAt(), attempt.id, bytes),
      close(attempt, bytesIn, bytesOut, at) {
        record({ kind: 'close', attempt, bytesIn, bytesOut }, at);
        decider.close(attempt.id);
      },
      changePath: (path, at) => record({ kind: 'path', ...path }, at),
      isOn: ({ type, id }) =>
        recorder.state.network.type === type &&
        recorder.state.network.id === (id ?? UNNAMED_NETWORKS[type].id),
      tick: () => record({ kind: 'tick' }),
    };
  }
}
