import { use, useCallback } from 'react';
import { InputError, messageOf } from '../../model/errors';
import type { Edit } from '../../policy/edits/edit';
import { useToast } from '../kit/toast';
import { useUiPorts } from '../ports';
import { useApp } from './app-context';
import { ReportErrorContext } from './crash-context';

/** Gives a function that runs an action, shows why it failed if it does, and says whether it worked. */
export function useAttempt() {
  const { alert } = useUiPorts();
  const reportError = use(ReportErrorContext);
  return useCallback(
    async (action: () => unknown): Promise<boolean> => {
      try {
        await action();
        return true;
      } catch (error) {
        reportError(error);
        const title = error instanceof InputError ? 'That is not possible' : 'That did not work';
        alert(title, messageOf(error), [{ text: 'OK', style: 'cancel', onPress() {} }]);
        return false;
      }
    },
    [alert, reportError],
  );
}

/** Gives a function that saves an edit. With `done`, a toast says so and offers to undo it. */
export function useEdit() {
  const app = useApp();
  const attempt = useAttempt();
  const toast = useToast();
  return useCallback(
    (change: Edit, done?: string): Promise<boolean> =>
      attempt(async () => {
        const undo = await app.edit(change);
        if (done) toast(done, { undo: () => attempt(() => app.edit(undo)) });
      }),
    [app, attempt, toast],
  );
}
