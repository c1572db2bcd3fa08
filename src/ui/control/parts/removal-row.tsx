import type { Edit } from '../../../policy/edits/edit';
import { useConfirm } from '../../kit/confirm';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { useEdit } from '../../shell/actions';

export interface Removal {
  /** "profile", "group". */
  kind: string;
  name: string;
  edit: Edit;
  /** What else changes, a sentence each. If anything does, the user is asked first. */
  consequences?: (string | false)[];
}

export function RemovalRow({
  kind,
  name,
  edit,
  consequences = [],
  onRemoved,
}: Removal & { onRemoved(): void }) {
  const save = useEdit();
  const confirm = useConfirm();
  async function remove() {
    const message = consequences.filter(Boolean).join('\n');
    const actions = [{ label: 'Delete', value: true, destructive: true }];
    if (message && !(await confirm({ title: `Delete “${name}”?`, message, actions }))) return;
    if (await save(edit, `${name} deleted`)) onRemoved();
  }
  return (
    <Section>
      <Row kind="destructive" title={`Delete ${kind}`} onPress={remove} />
    </Section>
  );
}
