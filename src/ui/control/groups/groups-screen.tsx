import Plus from 'lucide-react-native/icons/plus';
import { isGroupBlocked } from '../../../app/control/groups';
import { countOf, nameSome } from '../../../model/quantities';
import type { Group } from '../../../model/setup';
import { usesOfGroup } from '../../../policy/groups';
import { hasPaidFeatures } from '../../../policy/tiers';
import { HeaderButton } from '../../kit/button';
import { Chip } from '../../kit/chip';
import { ListScreen } from '../../kit/list-screen';
import { Row } from '../../kit/row';
import { EmptyState } from '../../kit/states';
import { useStack } from '../../navigation/routes';
import { PaidNotice, usePaid } from '../../shell/paid';
import { PausedChip } from '../parts/notices';
import { RuleHeadline } from '../parts/rule-headline';
import { type Situation, useSituation } from '../parts/situation';
import { describeGroup, GROUP_LOOK, groupLook } from './group-look';

function standingOf(situation: Situation, group: Group) {
  const { profiles, schedules } = usesOfGroup(situation.setup, group.id);
  const users = nameSome([
    ...profiles.map(({ name }) => name),
    ...(schedules.length > 0 ? [countOf(schedules.length, 'schedule')] : []),
  ]);
  const isPaused = users !== '' && !hasPaidFeatures(situation.tier);
  return { group, users, isPaused, isBlocked: isGroupBlocked(situation, group.id) };
}

function GroupRow({ group, users, isPaused, isBlocked }: ReturnType<typeof standingOf>) {
  const stack = useStack();
  return (
    <Row
      {...groupLook(group)}
      title={group.name}
      subtitle={`${describeGroup(group)}\n${users ? `Used by ${users}` : 'Not in use'}`}
      badge={isPaused ? <PausedChip /> : isBlocked && <Chip label="Blocked" tone="red" />}
      onPress={() => stack.navigate('GroupEditor', { id: group.id })}
    />
  );
}

function headlineOf(blocked: string[]): string {
  if (blocked.length === 0) return 'No group is blocked now';
  return `${nameSome(blocked)} ${blocked.length === 1 ? 'is' : 'are'} blocked now`;
}

export function GroupsScreen() {
  const stack = useStack();
  const situation = useSituation();
  const { ifUnlocked } = usePaid('groups');
  const items = situation.setup.groups.map((group) => standingOf(situation, group));
  const add = () => ifUnlocked(() => stack.navigate('GroupEditor'));
  return (
    <ListScreen
      title="Groups"
      actions={<HeaderButton icon={Plus} label="Add group" onPress={add} />}
      header={
        <>
          {items.length > 0 && (
            <RuleHeadline
              rules="Groups"
              title={headlineOf(
                items.flatMap(({ group, isBlocked }) => (isBlocked ? group.name : [])),
              )}
              detail="A group is blocked while a profile or a schedule says so."
            />
          )}
          <PaidNotice
            feature="groups"
            title="Groups are part of Pro"
            message="Yours are kept, and resume when you unlock it."
          />
        </>
      }
      sections={[{ items }]}
      keyOf={({ group }) => group.id}
      renderItem={(item) => <GroupRow {...item} />}
      empty={
        <EmptyState
          icon={GROUP_LOOK.icon}
          title="No groups"
          message="Gather domains and apps, then block them together from a profile or a schedule."
          action={{ label: 'Create a group', onPress: add }}
        />
      }
    />
  );
}
