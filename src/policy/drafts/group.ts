import { z } from 'zod';
import { formatCount } from '../../model/quantities';
import { type Group, groupSchema, MAX_DOMAINS, type Setup } from '../../model/setup';
import { newId } from '../edits/edit';
import { unusedNameSchema } from './name';

/** The domains are one text, a line each: a form would copy and compare a list at every keystroke. */
export function groupDraftOf(group: Group = { id: newId(), name: '', domains: [], appIds: [] }) {
  return { ...group, domains: joinDomains(group.domains) };
}

export const joinDomains = (domains: readonly string[]): string => domains.join('\n');

export const splitDomains = (lines: string): string[] => (lines === '' ? [] : lines.split('\n'));

// Each domain was checked when it was added, and is again when the edit is stored.
const domainsSchema = z
  .string()
  .transform(splitDomains)
  .refine(
    ({ length }) => length <= MAX_DOMAINS,
    `A group holds at most ${formatCount(MAX_DOMAINS)} domains`,
  );

export const groupDraftSchema = ({ groups }: Setup, id: string) =>
  groupSchema
    .extend({ name: unusedNameSchema(groups, id), domains: domainsSchema })
    .refine(({ domains, appIds }) => domains.length + appIds.length > 0, {
      path: ['domains'],
      error: 'Add at least one domain or app',
    });
