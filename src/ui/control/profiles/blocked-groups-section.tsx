import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { SwitchRow } from '../../kit/toggle';
import { useStack } from '../../navigation/routes';
import { useAppState } from '../../shell/app-context';
import { usePaid } from '../../shell/paid';
import { describeGroup, groupLook } from '../groups/group-look';
import { toggled } from '../parts/draft';
import { PausedChip } from '../parts/notices';

interface BlockedGroupsSectionProps {
  groupIds: string[];
  onChange(groupIds: string[]): void;
}

export function BlockedGroupsSection({ groupIds, onChange }: BlockedGroupsSectionProps) {
  const stack = useStack();
  const groups = useAppState(({ setup }) => setup.groups);
  const { isUnlocked, ifUnlocked } = usePaid('groups');
  return (
    <Section
      title="Blocked groups"
      footer={isUnlocked ? undefined : 'Blocking groups is part of Pro.'}
    >
      {groups.map((group) => {
        const isBlocked = groupIds.includes(group.id);
        const toggle = () => onChange(toggled(groupIds, group.id));
        return (
          <SwitchRow
            key={group.id}
            {...groupLook(group)}
            title={group.name}
            label={`Block ${group.name}`}
            subtitle={describeGroup(group)}
            badge={isBlocked && !isUnlocked && <PausedChip />}
            blocks
            value={isBlocked}
            onChange={(turnsOn) => (turnsOn ? ifUnlocked(toggle) : toggle())}
          />
        );
      })}
      <Row
        kind="action"
        title="New group"
        onPress={() => ifUnlocked(() => stack.navigate('GroupEditor'))}
      />
    </Section>
  );
}
