import { useMemo, useState, useTransition } from 'react';
import { restoreSetup } from '../../app/files/backup';
import { countOf, formatCount } from '../../model/quantities';
import type { Setup } from '../../model/setup';
import { changesOnRestore } from '../../policy/backup';
import { hasPaidFeatures, retentionDaysOf } from '../../policy/tiers';
import { Chip } from '../kit/chip';
import { Headline } from '../kit/headline';
import { Column } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { Sheet } from '../kit/sheet';
import { useToast } from '../kit/toast';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';

const EFFECTS = [
  { effect: 'added', tone: 'green' },
  { effect: 'changed', tone: 'orange' },
  { effect: 'removed', tone: 'red' },
] as const;

/** Shows what restoring a setup would change, and restores it on request. */
export function RestoreSheet({ setup, onClose }: { setup: Setup; onClose(): void }) {
  const app = useApp();
  const toast = useToast();
  const attempt = useAttempt();
  const tier = useAppState((state) => state.tier);
  const [current] = useState(app.state.setup);
  const changes = useMemo(() => changesOnRestore(current, setup), [current, setup]);
  const days = retentionDaysOf(setup, tier);
  const [isRestoring, startRestoring] = useTransition();

  const restore = () =>
    startRestoring(async () => {
      if (!(await attempt(() => restoreSetup(app, setup)))) return;
      onClose();
      toast('Setup restored', { undo: () => attempt(() => restoreSetup(app, current)) });
    });

  if (changes.length === 0) {
    return (
      <Sheet title="Restore" closeLabel="Close" onClose={onClose}>
        <Headline title="Nothing would change" detail="This is the setup that you have now." />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Restore"
      onClose={onClose}
      action={{ label: 'Replace', disabled: isRestoring, onPress: restore }}
    >
      <Headline title="This replaces your whole setup" detail="You can undo it afterwards." />
      {days < retentionDaysOf(current, tier) && (
        <Notice
          kind="warning"
          title={`It keeps only ${countOf(days, 'day')} of history`}
          message="Anything older is deleted at once, and undoing does not bring it back."
        />
      )}
      <Section
        title="What changes"
        footer={hasPaidFeatures(tier) ? undefined : 'Rules that need Pro come back paused.'}
      >
        {changes.map((change) => (
          <Row
            key={change.part}
            title={change.part}
            badge={
              <Column gap="xs">
                {EFFECTS.filter(({ effect }) => change[effect] > 0).map(({ effect, tone }) => (
                  <Chip
                    key={effect}
                    tone={tone}
                    label={`${formatCount(change[effect])} ${effect}`}
                  />
                ))}
              </Column>
            }
          />
        ))}
      </Section>
    </Sheet>
  );
}
