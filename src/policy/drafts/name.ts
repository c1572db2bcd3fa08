import { nameSchema } from '../../model/setup';

/** Pickers tell records apart by name alone, so the one with this `id` may not take another's. */
export function unusedNameSchema(records: readonly { id: string; name: string }[], id: string) {
  const others = records.filter((record) => record.id !== id);
  const taken = new Set(others.map(({ name }) => name.toLowerCase()));
  return nameSchema.refine((name) => !taken.has(name.toLowerCase()), {
    error: ({ input }) => `The name “${input}” is already in use`,
  });
}
