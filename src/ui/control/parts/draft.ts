import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';

/** A form whose values come from switches and pickers as well as from text fields. */
export function useDraft<Values extends FieldValues, Saved>(
  initial: () => Values & DefaultValues<Values>,
  schemaFor: (initial: Values) => z.ZodType<Saved, FieldValues>,
) {
  const [defaultValues] = useState(initial);
  // A schema takes more than a form holds, since it fills in defaults.
  const schema = schemaFor(defaultValues) as z.ZodType<Saved, Values>;
  const form = useForm<Values, unknown, Saved>({ defaultValues, resolver: zodResolver(schema) });
  const { errors, isSubmitted } = form.formState;
  function set(change: Partial<Values>): void {
    for (const [name, value] of Object.entries(change)) {
      form.setValue(name as Path<Values>, value, { shouldDirty: true });
    }
    if (isSubmitted) form.trigger();
  }
  return { form, values: form.watch(), errors, set };
}

/** The items without `item` if it is among them, and with it otherwise. */
export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
