import { useEffect, useEffectEvent, useState } from 'react';
import { seemsToBeBackup } from '../../app/files/backup';
import { openReport } from '../../app/files/reports';
import { InputError } from '../../model/errors';
import type { PickedFile } from '../../model/picked-file';
import type { Setup } from '../../model/setup';
import { readBackup } from '../../policy/backup';
import { RestoreSheet } from '../backup/restore-sheet';
import { isSheetOpen } from '../kit/sheet';
import { useStack } from '../navigation/routes';
import { useAttempt } from '../shell/actions';
import { useApp } from '../shell/app-context';

/** Acts on each file that comes from the share sheet: imports a report, or previews a backup. */
export function OpenedFile({ file }: { file: PickedFile }) {
  const app = useApp();
  const stack = useStack();
  const attempt = useAttempt();
  const [backup, setBackup] = useState<Setup | null>(null);

  async function preview(opened: PickedFile) {
    if (isSheetOpen()) throw new InputError('Close the open sheet, then share the backup again.');
    setBackup(await readBackup(opened));
  }

  const open = useEffectEvent((opened: PickedFile) =>
    attempt(async () => {
      if (await seemsToBeBackup(opened)) return preview(opened);
      stack.navigate('ImportReport');
      await openReport(app, opened);
    }),
  );
  useEffect(() => void open(file), [file]);

  return backup && <RestoreSheet setup={backup} onClose={() => setBackup(null)} />;
}
