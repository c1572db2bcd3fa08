import { standingDecision } from '../../app/grades';
import type { HostStanding } from '../../app/monitor/app-detail';
import { stopAllowlisting, switchDomain } from '../../app/monitor/domain-switch';
import { changeApp } from '../../policy/edits/apps';
import { useConfirm } from '../kit/confirm';
import { useEdit } from '../shell/actions';
import { useApp } from '../shell/app-context';
import { useBlockWarning } from '../shield/use-block-warning';
import { useAppName } from '../traffic/rows';

/** Gives the function behind a domain's block switch. */
export function useDomainSwitch(appId: string) {
  const app = useApp();
  const name = useAppName(appId);
  const confirm = useConfirm();
  const edit = useEdit();
  const warnOfBlock = useBlockWarning();

  /** A rule for one app could not move the switch past these, so it offers to lift them. */
  function overrideOf({ host, decidedBy }: HostStanding) {
    if (decidedBy === 'allowlist') {
      return {
        title: 'The allowlist overrides this switch',
        message: `Your allowlist covers ${host} for every app, and beats every block.`,
        actions: [{ label: 'Remove from allowlist', value: stopAllowlisting(host) }],
        done: `Removed ${host} from the allowlist`,
      };
    }
    if (decidedBy !== 'appBlock') return null;
    return {
      title: `Internet is off for ${name}`,
      message: 'That blocks all its domains, whatever their switches say.',
      actions: [{ label: 'Turn Internet on', value: changeApp(appId, { internetBlocked: false }) }],
      done: `Internet is on for ${name}`,
    };
  }

  return async (standing: HostStanding, blocked: boolean): Promise<void> => {
    const { host } = standing;
    const override = overrideOf(standing);
    if (override) {
      const lift = await confirm(override);
      if (!lift || !(await edit(lift, override.done))) return;
    }
    if ((standingDecision(app.state, appId, host)?.action === 'block') === blocked) return;
    if (blocked && !(await warnOfBlock([host], appId))) return;
    await edit(
      switchDomain(app, { appId, domain: host }, blocked),
      `${blocked ? 'Blocked' : 'Allowed'} ${host} for ${name}`,
    );
  };
}
