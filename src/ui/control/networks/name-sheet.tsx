import type { z } from 'zod';
import type { Edit } from '../../../policy/edits/edit';
import { FormField } from '../../kit/field';
import { Section } from '../../kit/section';
import { Sheet } from '../../kit/sheet';
import { useEdit } from '../../shell/actions';
import { useDraft } from '../parts/draft';

interface NameSheetProps {
  title: string;
  label: string;
  footer: string;
  name?: string;
  schema: z.ZodType<{ name: string }, { name: string }>;
  editOf(name: string): Edit;
  onClose(): void;
}

export function NameSheet({
  title,
  label,
  footer,
  name = '',
  schema,
  editOf,
  onClose,
}: NameSheetProps) {
  const edit = useEdit();
  const { form } = useDraft(
    () => ({ name }),
    () => schema,
  );
  const { isDirty, isSubmitting } = form.formState;
  const save = form.handleSubmit(async (values) => {
    if (await edit(editOf(values.name))) onClose();
  });
  return (
    <Sheet
      title={title}
      edited={isDirty}
      action={{ label: 'Save', disabled: isSubmitting, onPress: save }}
      onClose={onClose}
    >
      <Section footer={footer}>
        <FormField
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          control={form.control}
          name="name"
          label={label}
          returnKeyType="done"
          onSubmitEditing={() => save()}
        />
      </Section>
    </Sheet>
  );
}
