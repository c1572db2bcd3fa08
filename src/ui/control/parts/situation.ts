import { useAppState } from '../../shell/app-context';

/** All that decides how a profile, limit or schedule stands now. */
export const useSituation = () =>
  useAppState(({ setup, rules, moment, findings, meters, tier }) => ({
    setup,
    rules,
    moment,
    findings,
    meters,
    tier,
  }));

export type Situation = ReturnType<typeof useSituation>;
