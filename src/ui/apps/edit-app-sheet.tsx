import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { catalogAppName } from '../../catalog/apps';
import { nameSchema } from '../../model/setup';
import { appNameOf, browserIdsOf } from '../../policy/apps';
import { describeApp } from '../../policy/edits/describe-app';
import { FormField } from '../kit/field';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { Sheet } from '../kit/sheet';
import { SwitchRow } from '../kit/toggle';
import { useEdit } from '../shell/actions';
import { useApp } from '../shell/app-context';

const resolver = zodResolver(z.object({ name: nameSchema, isBrowser: z.boolean() }));

export function EditAppSheet({ appId, onClose }: { appId: string; onClose(): void }) {
  const { setup } = useApp().state;
  const edit = useEdit();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver,
    defaultValues: {
      name: appNameOf(setup, appId),
      isBrowser: browserIdsOf(setup).includes(appId),
    },
  });
  const save = handleSubmit(async (description) => {
    if (await edit(describeApp(appId, description))) onClose();
  });
  const usualName = catalogAppName(appId);

  return (
    <Sheet
      title="Edit App"
      onClose={onClose}
      edited={formState.isDirty}
      action={{ label: 'Save', onPress: save }}
    >
      <Section footer="iOS does not tell other apps’ names, so this one may be a guess.">
        <FormField control={control} name="name" label="Name" onSubmitEditing={() => save()} />
        {watch('name') !== usualName && (
          <Row
            kind="action"
            title={`Go back to “${usualName}”`}
            onPress={() => setValue('name', usualName, { shouldDirty: true, shouldValidate: true })}
          />
        )}
      </Section>
      <Section footer="A browser’s traffic is that of the pages you visit. No tracker counts as needed for it, and it appears in the Browser Report.">
        <Controller
          control={control}
          name="isBrowser"
          render={({ field }) => (
            <SwitchRow
              title="This app is a browser"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </Sheet>
  );
}
