import type { ComponentProps } from 'react';
import { Headline } from '../../kit/headline';
import { useAppState } from '../../shell/app-context';

type RuleHeadlineProps = ComponentProps<typeof Headline> & {
  /** "Limits", "Schedules". */
  rules: string;
};

/** Says what rules do now, unless there is no filter to apply them. */
export function RuleHeadline({ rules, ...headline }: RuleHeadlineProps) {
  const health = useAppState((state) => state.health.kind);
  if (health === 'running' || health === 'checking') return <Headline {...headline} />;
  return <Headline title={`${rules} need the filter`} detail="They apply only while it runs." />;
}
