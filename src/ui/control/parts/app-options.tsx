import { useMemo } from 'react';
import { namedApps } from '../../../app/monitor/named-apps';
import { knownApps } from '../../../catalog/known-apps';
import type { Setup } from '../../../model/setup';
import { appNameOf } from '../../../policy/apps';
import { Avatar } from '../../kit/avatar';
import type { Option } from '../../kit/picker';
import { useAnswer } from '../../shell/answers';
import { useApp, useAppState } from '../../shell/app-context';

const NONE: readonly string[] = [];
const alphabet = new Intl.Collator('en');

export function appLook(setup: Setup, appId: string) {
  const title = appNameOf(setup, appId);
  return { title, leading: <Avatar name={title} size={30} /> };
}

/** The apps that were seen or are `chosen`, then well-known others. By name, so that none moves. */
export function useAppOptions(chosen = NONE): Option[] {
  const { ownAppId } = useApp().ports.config;
  const setup = useAppState((state) => state.setup);
  const { data: seen } = useAnswer(['seen-apps'], (_, app) => namedApps(app));
  return useMemo(() => {
    const wasSeen = new Set(seen?.map(({ id }) => id));
    const optionsOf = (appIds: readonly string[]) =>
      appIds
        .filter((appId) => appId !== ownAppId)
        .map((value) => {
          const { title: label, leading } = appLook(setup, value);
          const detail = seen && !wasSeen.has(value) ? 'Not seen on this iPhone' : undefined;
          return { value, label, leading, detail };
        })
        .sort((a, b) => alphabet.compare(a.label, b.label));
    const near = new Set([...wasSeen, ...chosen]);
    const others = knownApps().flatMap(({ id }) => (near.has(id) ? [] : id));
    return [...optionsOf([...near]), ...optionsOf(others)];
  }, [setup, seen, chosen, ownAppId]);
}
