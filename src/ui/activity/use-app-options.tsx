import { useMemo } from 'react';
import { seenApps } from '../../history/queries/seen';
import { appNameOf } from '../../policy/apps';
import { Avatar } from '../kit/avatar';
import type { Option } from '../kit/picker';
import { useAnswer } from '../shell/answers';
import { useAppState } from '../shell/app-context';

export function useAppOptions(): Option[] {
  const apps = useAppState(({ setup }) => setup.apps);
  const { data: seen } = useAnswer(['seenApps'], seenApps);
  return useMemo(
    () =>
      [...new Set([...(seen ?? []), ...apps.map(({ id }) => id)])]
        .map((value) => ({ value, label: appNameOf({ apps }, value) }))
        .map((option) => ({ ...option, leading: <Avatar name={option.label} size={30} /> })),
    [seen, apps],
  );
}
