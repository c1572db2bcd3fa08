import { type Group, groupSchema, type Setup } from '../../model/setup';
import { newId } from '../edits/edit';
import { unusedNameSchema } from './name';

export const groupDraftOf = (group?: Group): Group =>
  group ?? { id: newId(), name: '', domains: [], appIds: [] };

export const groupDraftSchema = ({ groups }: Setup, id: string) =>
  groupSchema
    .extend({ name: unusedNameSchema(groups, id) })
    .refine(({ domains, appIds }) => domains.length + appIds.length > 0, {
      path: ['domains'],
      error: 'Add at least one domain or app',
    });
