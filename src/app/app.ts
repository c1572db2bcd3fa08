import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { SNAPSHOT_PATH } from '../filter/shared-files';
import type { History } from '../history/history';
import { eraseHistory, wipe } from '../history/retention';
import { encodeText } from '../model/text';
import { type Edit, undoing } from '../policy/edits/edit';
import { checkEdit } from '../policy/parse-setup';
import { openHistoryFor } from './history-setup';
import type { Ports } from './ports';
import { type Findings, findingsRecord, type Install, installRecord, setupRecord } from './records';
import { type AppState, checkRulesFit, compileRules, type Given, ruleInputsOf } from './state';

/** The running app: its state, and the ways to change it. Use cases are functions over it. */
export class App {
  readonly ports: Ports;
  readonly store: StoreApi<AppState>;
  readonly phoneTurn = new Mutex();
  readonly purchaseTurn = new Mutex();
  /** Held while the log is taken in, and by whatever must not meet that half way. */
  readonly historyTurn = new Mutex();
  /** Held while the lists' files are written, read or removed. */
  readonly listsTurn = new Mutex();
  private readonly publishing = new Mutex();
  private publishedRevision: string | null = null;
  private openingHistory: Promise<History> | null = null;

  constructor(ports: Ports, given: Given) {
    this.ports = ports;
    this.store = createStore(() => ({ ...given, ...compileRules(given, ports.config.ownAppId) }));
  }

  get state(): AppState {
    return this.store.getState();
  }

  /** Opened on first use, so that rules and first paint need no database, and again after failing. */
  history(): Promise<History> {
    this.openingHistory ??= this.openHistory();
    return this.openingHistory;
  }

  /** Works on a history that cannot be opened too. Whoever asks for it meanwhile gets the new one. */
  async emptyHistory(): Promise<void> {
    await this.history().then(wipe, () => {
      this.openingHistory = this.openHistory(eraseHistory(this.ports));
      return this.openingHistory;
    });
  }

  /** Changes the state in memory, and the rules with it where they depend on the change. */
  update(change: Partial<Given>): void {
    const fields = Object.keys(change) as (keyof Given)[];
    if (fields.every((field) => change[field] === this.state[field])) return;
    const next = { ...this.state, ...change };
    const keepsRules = shallow(ruleInputsOf(next), ruleInputsOf(this.state));
    this.store.setState(
      keepsRules ? next : { ...next, ...compileRules(next, this.ports.config.ownAppId) },
    );
  }

  /** Stores an edit and hands the new rules to the filter. Returns the edit that undoes it. */
  async edit(change: Edit): Promise<Edit> {
    const before = this.state.setup;
    const setup = change(before);
    checkEdit(before, setup);
    checkRulesFit({ ...this.state, setup }, this.ports.config.ownAppId);
    setupRecord.save(this.ports.settings, setup);
    this.update({ setup });
    await this.tryToPublish();
    return undoing(before, setup);
  }

  async changeInstall(change: Partial<Install>): Promise<void> {
    const install = { ...this.state.install, ...change };
    if (shallow(install, this.state.install)) return;
    installRecord.save(this.ports.settings, install);
    this.update({ install });
    await this.tryToPublish();
  }

  changeFindings(change: Partial<Findings>): void {
    const findings = { ...this.state.findings, ...change };
    if (shallow(findings, this.state.findings)) return;
    this.update({ findings });
    findingsRecord.save(this.ports.derived, findings);
  }

  /** Has the screens ask history again. */
  noteHistoryChange(): void {
    this.update({ historyRevision: this.state.historyRevision + 1 });
  }

  /** Writes the current rules for the filter, unless it has them. */
  publish(): Promise<void> {
    return this.publishing.runExclusive(async () => {
      const { snapshot } = this.state.rules;
      if (snapshot.revision === this.publishedRevision) return;
      await this.ports.files.replace(SNAPSHOT_PATH, encodeText(JSON.stringify(snapshot)));
      this.publishedRevision = snapshot.revision;
      await this.ports.filter.wake();
    });
  }

  /** For a change that is stored, and so stands. Upkeep shows a failure, and tries again. */
  async tryToPublish(): Promise<void> {
    await this.publish().catch(() => {});
  }

  private async openHistory(after?: Promise<void>): Promise<History> {
    try {
      await after;
      return await openHistoryFor(this.ports, () => this.state.setup);
    } catch (error) {
      this.openingHistory = null;
      throw error;
    }
  }
}
