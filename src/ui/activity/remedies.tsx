import { useQuery } from '@tanstack/react-query';
import { type Advice, adviseOn, type Remedy } from '../../app/fixing/remedies';
import { type Question, verdictNow } from '../../app/fixing/verdicts';
import { explain } from '../../insights/explain';
import type { Setup } from '../../model/setup';
import { appNameOf } from '../../policy/apps';
import { useConfirm } from '../kit/confirm';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { useAttempt, useEdit } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { useBlockWarning } from '../shield/use-block-warning';
import { useRuleLink } from './use-rule-link';

function wordsFor({ kind, domain }: Remedy, appName: string) {
  if (kind === 'removeBlock') {
    return { title: `Remove your block on ${domain}`, done: `Removed the block on ${domain}` };
  }
  const whom = kind.endsWith('ForApp') ? appName : 'all apps';
  const verb = kind.startsWith('block') ? 'Block' : 'Allow';
  return { title: `${verb} for ${whom}`, done: `${verb}ed ${domain} for ${whom}` };
}

function footerOf({ verdict, remedies, obstacle }: Advice, setup: Setup, appId: string): string {
  if (remedies.length > 0) return 'A change covers subdomains, and holds from the next connection.';
  if (!obstacle) return 'It has no domain name, so only rules on the whole app can decide it.';
  const wish = verdict.blocked ? 'Allowing' : 'Blocking';
  const behind = obstacle.rule === verdict.rule ? '' : explain(setup, appId, obstacle).sentence;
  return `${behind} ${wish} the domain would change nothing while this rule holds.`.trim();
}

function useConsent(appId: string) {
  const confirm = useConfirm();
  const mayBlock = useBlockWarning();
  return async ({ kind, domain }: Remedy): Promise<boolean | null> => {
    if (kind === 'blockForApp') return mayBlock([domain], appId);
    if (kind === 'blockForAll') return mayBlock([domain]);
    if (kind !== 'allowForAll') return true;
    return confirm({
      title: 'Add to the allowlist?',
      message: `Every app can then reach ${domain}, even past a data limit, a profile or an Internet switch that is off.`,
      actions: [{ label: 'Add to allowlist', value: true }],
    });
  };
}

interface RemediesProps {
  question: Question;
  /** Called before navigating, and after a change. */
  onLeave?(): void;
}

/** The ways to block a connection that is allowed now, or to allow one that is blocked. */
export function Remedies({ question, onLeave }: RemediesProps) {
  const { appId } = question;
  const app = useApp();
  const edit = useEdit();
  const attempt = useAttempt();
  const consentsTo = useConsent(appId);
  const { setup, ...situation } = useAppState((state) => ({
    setup: state.setup,
    revision: state.rules.snapshot.revision,
    ...verdictNow(state, question),
  }));
  const { data: advice } = useQuery({
    queryKey: ['advice', question, situation],
    queryFn: () => adviseOn(app, question),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const link = useRuleLink((advice?.obstacle ?? situation).rule, appId);
  if (!advice) return null;

  async function apply(remedy: Remedy, done: string) {
    if ((await consentsTo(remedy)) && (await edit(remedy.edit, done))) onLeave?.();
  }
  return (
    <Section footer={footerOf(advice, setup, appId)}>
      {advice.remedies.map((remedy) => {
        const { title, done } = wordsFor(remedy, appNameOf(setup, appId));
        return (
          <Row
            key={remedy.kind}
            title={title}
            kind={advice.verdict.blocked ? 'action' : 'destructive'}
            onPress={() => attempt(() => apply(remedy, done))}
          />
        );
      })}
      {link && (
        <Row
          title={link.label}
          onPress={() => {
            onLeave?.();
            link.onPress();
          }}
        />
      )}
    </Section>
  );
}
