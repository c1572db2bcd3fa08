import { SNAPSHOT_VERSION, type Snapshot, type VerdictRow } from '../../filter/snapshot';
import type { Setup } from '../../model/setup';
import { NO_OVERRIDES } from '../overrides';
import { hasPaidFeatures, retentionDaysOf } from '../tiers';
import { allowlistRows, appBlockRow, profileRows } from './app-rules';
import { appDomainRows, companyRows, domainBlockRows } from './domain-rules';
import { type CompileFacts, paid } from './facts';
import { groupRows } from './groups';
import { limitRows, metersOf } from './limits';
import { listRows, pauseRows } from './lists';
import { neededRows, sparing } from './needed';
import { profileChoice } from './profile-choice';
import { skip } from './rows';
import { watchedRows } from './watched';

/** The blocking order. An exemption skips the rest of its own table, and no later one. */
function verdictTables(setup: Setup, facts: CompileFacts): VerdictRow[][] {
  const perApp = appDomainRows(setup, facts);
  const needed = neededRows(setup, facts);
  return [
    [...allowlistRows(setup), appBlockRow(setup), ...profileRows(setup, facts)],
    limitRows(setup, facts),
    [
      ...perApp.map((row) => (row.action === 'allow' ? skip(row.when) : row)),
      ...domainBlockRows(setup),
      ...companyRows(setup, needed),
    ],
    [
      ...groupRows(setup, facts),
      ...perApp.filter((row) => row.action === 'allow'),
      ...pauseRows(facts),
      ...sparing(setup, needed, listRows(setup, facts)),
    ],
  ];
}

/** Turns the whole policy into tables that the filter can run for weeks without the app. */
export function compile(setup: Setup, facts: CompileFacts): Snapshot {
  const { revision, wipeCount, wifiName, suffixIndex } = facts;
  return {
    version: SNAPSHOT_VERSION,
    revision,
    wipeCount,
    retention: [
      ...paid(facts, [{ when: {}, days: retentionDaysOf(setup, facts.tier) }]),
      { when: {}, days: retentionDaysOf(setup, { kind: 'free' }) },
    ],
    wifiName,
    suffixIndex,
    profiles: profileChoice(setup, facts),
    verdicts: verdictTables(setup, facts),
    watched: watchedRows(setup, facts),
    meters: metersOf(setup, facts),
  };
}

/** Only the rules that hold at any time and on any network. Grades and switches show these. */
export function compileStanding(setup: Setup, facts: CompileFacts): Snapshot {
  const domainBlocks = setup.domainBlocks.filter(({ scope }) => scope === 'everywhere');
  return compile(
    { ...setup, domainBlocks, profiles: [], groups: [], limits: [], schedules: [] },
    {
      ...facts,
      overrides: NO_OVERRIDES,
      tier: hasPaidFeatures(facts.tier) ? { kind: 'pro' } : facts.tier,
    },
  );
}
