import { InputError, parseInput } from '../../model/errors';
import { domainSchema } from '../../model/host';
import type { CompanyBlock, DomainBlock } from '../../model/setup';
import { LISTS, type ListId } from '../../model/tracker-list';
import { type Edit, newId, upsert } from './edit';

export const addDomainBlock =
  (typed: string, scope: DomainBlock['scope'], now: number): Edit =>
  (setup) => {
    const domain = parseInput(domainSchema, typed);
    if (setup.domainBlocks.some((block) => block.domain === domain)) {
      throw new InputError(`${domain} is already blocked`);
    }
    const block = { id: newId(), domain, scope, createdAt: new Date(now).toISOString() };
    return { ...setup, domainBlocks: [...setup.domainBlocks, block] };
  };

export const removeDomainBlock =
  (domain: string): Edit =>
  (setup) => ({
    ...setup,
    domainBlocks: setup.domainBlocks.filter((block) => block.domain !== domain),
  });

export const addToAllowlist =
  (typed: string): Edit =>
  (setup) => {
    const domain = parseInput(domainSchema, typed);
    if (setup.allowlist.includes(domain)) {
      throw new InputError(`${domain} is already on the allowlist`);
    }
    return { ...setup, allowlist: [...setup.allowlist, domain] };
  };

export const removeFromAllowlist =
  (domain: string): Edit =>
  (setup) => ({ ...setup, allowlist: setup.allowlist.filter((allowed) => allowed !== domain) });

export const blockCompany =
  (block: CompanyBlock): Edit =>
  (setup) => ({
    ...setup,
    companyBlocks: upsert(
      setup.companyBlocks,
      block,
      (other) => other.companyId === block.companyId,
    ),
  });

export const unblockCompany =
  (companyId: string): Edit =>
  (setup) => ({
    ...setup,
    companyBlocks: setup.companyBlocks.filter((block) => block.companyId !== companyId),
  });

export const setListEnabled =
  (list: ListId, enabled: boolean): Edit =>
  (setup) => ({
    ...setup,
    enabledLists: LISTS.filter((id) => (id === list ? enabled : setup.enabledLists.includes(id))),
  });
