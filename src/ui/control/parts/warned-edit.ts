import type { Edit } from '../../../policy/edits/edit';
import { domainsWorthAWarning } from '../../../policy/groups';
import { useEdit } from '../../shell/actions';
import { useApp } from '../../shell/app-context';
import { useBlockWarning } from '../../shield/use-block-warning';

/** Like `useEdit`, but asks first if the edit makes a group block a domain that an app needs. */
export function useWarnedEdit() {
  const app = useApp();
  const save = useEdit();
  const mayBlock = useBlockWarning();
  return async (edit: Edit): Promise<boolean> => {
    const { setup } = app.state;
    const domains = domainsWorthAWarning(setup, edit(setup));
    return (domains.length === 0 || (await mayBlock(domains))) && save(edit);
  };
}
