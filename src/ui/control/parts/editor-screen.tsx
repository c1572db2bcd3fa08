import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Edit } from '../../../policy/edits/edit';
import { hasPaidFeatures, type PaidFeature } from '../../../policy/tiers';
import { HeaderButton } from '../../kit/button';
import { useLeaveGuard } from '../../kit/leave-guard';
import { Screen } from '../../kit/screen';
import { useStack } from '../../navigation/routes';
import { useApp } from '../../shell/app-context';
import { PaidNotice } from '../../shell/paid';
import { type Removal, RemovalRow } from './removal-row';
import { useWarnedEdit } from './warned-edit';

interface EditorScreenProps<Draft extends FieldValues, Saved> {
  title: string;
  form: UseFormReturn<Draft, unknown, Saved>;
  editOf(record: Saved): Edit;
  /** Given while the record is one that the free tier pauses. Saving it there leads to Upgrade. */
  paidFeature?: PaidFeature | false;
  removal?: Removal | false;
  children: ReactNode;
}

/** The frame of every form that edits one record. */
export function EditorScreen<Draft extends FieldValues, Saved>({
  title,
  form,
  editOf,
  paidFeature: feature,
  removal,
  children,
}: EditorScreenProps<Draft, Saved>) {
  const app = useApp();
  const stack = useStack();
  const edit = useWarnedEdit();
  const { isDirty, isSubmitting } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const submit = form.handleSubmit(async (record) => {
    if (await edit(editOf(record))) leave();
  });
  const save = () =>
    feature && !hasPaidFeatures(app.state.tier) ? stack.navigate('Upgrade', { feature }) : submit();
  return (
    <Screen
      title={title}
      actions={<HeaderButton bold label="Save" disabled={isSubmitting} onPress={save} />}
    >
      {feature && (
        <PaidNotice
          feature={feature}
          title="Paused without Pro"
          message="Nothing is lost. It resumes as soon as you unlock Pro."
        />
      )}
      {children}
      {removal && <RemovalRow {...removal} onRemoved={leave} />}
    </Screen>
  );
}
