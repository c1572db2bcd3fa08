import { useQuery } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { replacedSetup, shareBackup } from '../../app/files/backup';
import type { Setup } from '../../model/setup';
import { readBackup } from '../../policy/backup';
import { Headline } from '../kit/headline';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { RestoreSheet } from './restore-sheet';

export function BackupScreen() {
  const app = useApp();
  const attempt = useAttempt();
  const [previewed, setPreviewed] = useState<Setup | null>(null);
  const revision = useAppState(({ rules }) => rules.snapshot.revision);
  const { data: replaced } = useQuery({
    queryKey: ['replacedSetup', revision],
    queryFn: () => replacedSetup(app) ?? null,
  });

  async function choose() {
    const file = await app.ports.pickFile();
    if (file) setPreviewed(await readBackup(file));
  }
  return (
    <Screen title="Backup">
      <Headline
        title="All your rules in one file"
        detail="Keep it somewhere safe, or take it to another iPhone."
      />
      <Section footer="It holds your blocks, lists, profiles, groups, limits, schedules and the names of your Wi-Fi networks. It holds no history, and goes only where you send it.">
        <Row
          icon={Share}
          kind="action"
          title="Save a backup"
          onPress={() => attempt(() => shareBackup(app))}
        />
      </Section>
      <Section footer="You see what would change before anything does.">
        <Row
          icon={FolderOpen}
          tone="green"
          kind="action"
          title="Restore from a file"
          onPress={() => attempt(choose)}
        />
        {replaced && (
          <Row
            icon={Undo}
            tone="orange"
            kind="action"
            title="Undo the last restore"
            onPress={() => setPreviewed(replaced)}
          />
        )}
      </Section>
      {previewed && <RestoreSheet setup={previewed} onClose={() => setPreviewed(null)} />}
    </Screen>
  );
}
