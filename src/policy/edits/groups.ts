import type { Group } from '../../model/setup';
import { usesOfGroup } from '../groups';
import { type Edit, withoutRecord, withRecord } from './edit';

export const saveGroup =
  (group: Group): Edit =>
  (setup) => ({ ...setup, groups: withRecord(setup.groups, group) });

export const removeGroup =
  (id: string): Edit =>
  (setup) => {
    const uses = usesOfGroup(setup, id);
    return {
      ...setup,
      groups: withoutRecord(setup.groups, id),
      profiles: setup.profiles.map((profile) =>
        uses.profiles.includes(profile)
          ? { ...profile, blockedGroupIds: profile.blockedGroupIds.filter((other) => other !== id) }
          : profile,
      ),
      schedules: setup.schedules.filter((schedule) => !uses.schedules.includes(schedule)),
    };
  };
