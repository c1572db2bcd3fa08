import { seenHosts } from '../../history/queries/seen';
import { domainSchema } from '../../model/host';
import { decodeText } from '../../model/text';
import { refuseLargeList } from '../../policy/group-entries';
import { usesOfGroup } from '../../policy/groups';
import { hasPaidFeatures } from '../../policy/tiers';
import type { App } from '../app';
import type { AppState } from '../state';
import { activeProfileOf } from './profiles';
import { scheduleStatusOf } from './schedules';

const MOST_OFFERED = 2000;

export function isGroupBlocked(
  state: Pick<AppState, 'setup' | 'rules' | 'moment' | 'findings' | 'tier'>,
  groupId: string,
): boolean {
  if (!hasPaidFeatures(state.tier)) return false;
  const { profiles, schedules } = usesOfGroup(state.setup, groupId);
  return (
    profiles.some(({ id }) => id === activeProfileOf(state).id) ||
    schedules.some((schedule) => scheduleStatusOf(state, schedule).kind === 'running')
  );
}

/** The most contacted hosts, as far as a group can hold them: a printer's bare name it cannot. */
export async function seenDomains(app: App): Promise<string[]> {
  const hosts = await seenHosts(await app.history(), '', MOST_OFFERED);
  return hosts.filter((host) => domainSchema.safeParse(host).success);
}

export interface ListFile {
  name: string;
  text: string;
}

/** Null if the user cancels. */
export async function openListFile(app: App): Promise<ListFile | null> {
  const file = await app.ports.pickFile();
  if (!file) return null;
  refuseLargeList(file.size);
  return { name: file.name, text: decodeText(await file.read(0, file.size)) };
}
