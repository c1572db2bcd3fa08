import { canFilter } from '../../app/filter-health';
import { nameSome } from '../../model/quantities';
import { appSettingsOf } from '../../policy/apps';
import { changeApp } from '../../policy/edits/apps';
import { Toggle } from '../kit/toggle';
import { useEdit } from '../shell/actions';
import { useAppState } from '../shell/app-context';
import { useAppName } from '../traffic/rows';

export const useHasInternet = (appId: string): boolean =>
  useAppState(({ setup }) => !appSettingsOf(setup, appId).internetBlocked);

export function InternetToggle({ appId }: { appId: string }) {
  const edit = useEdit();
  const name = useAppName(appId);
  const allowed = useAppState(({ setup }) => nameSome(setup.allowlist));
  const exception = allowed && ` Your allowlist keeps ${allowed} open.`;
  const canBlock = useAppState(canFilter);
  const hasInternet = useHasInternet(appId);
  const turn = (isOn: boolean) =>
    edit(
      changeApp(appId, { internetBlocked: !isOn }),
      isOn
        ? `Internet is on for ${name}`
        : `Internet is off for ${name}. Open connections will finish.${exception}`,
    );
  return (
    <Toggle
      label={`Internet for ${name}`}
      value={hasInternet}
      onChange={turn}
      disabled={!canBlock}
    />
  );
}
