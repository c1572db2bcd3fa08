import { domainsCovering } from '../model/host';
import { MEGABYTE, sum } from '../model/quantities';
import { inSlices } from '../model/slices';
import { encodeText } from '../model/text';

/**
 * From about 11 MB a file can exhaust the extension's memory. No rule is under 100 bytes, so this
 * also keeps within Safari's 150,000 rules.
 */
const MAX_SAFARI_BYTES = 10 * MEGABYTE;
const DOMAINS_PER_STEP = 256;

export interface SafariSource<Id> {
  id: Id;
  /** Normalised, and the most valuable first. */
  domains: Iterable<string>;
  /** Leaves a site's own content alone, so that a listed site can still be visited. */
  thirdPartyOnly: boolean;
}

export interface SafariRules<Id> {
  bytes: Uint8Array;
  blockedDomains: number;
  /** The sources that were cut short, each with how many of its domains fitted. */
  cut: { id: Id; fitted: number }[];
}

function ruleFor(domain: string, type: 'block' | 'ignore-previous-rules', thirdPartyOnly = false) {
  const trigger = {
    'url-filter': `^[^:]+://+([^/]+[.@])?${domain.replaceAll('.', '\\.')}[:/]`,
    'url-filter-is-case-sensitive': true,
    'load-type': thirdPartyOnly ? ['third-party'] : undefined,
  };
  return JSON.stringify({ trigger, action: { type } });
}

/** Safari refuses an empty file, so each starts with a rule for a name that cannot exist. */
const OPENING = `[${ruleFor('nothing.invalid', 'block')}`;
const CLOSING = ']';

/** Rules are ASCII, so a character is a byte. */
class RuleFile {
  private readonly buffer: Uint8Array;
  private length = 0;

  constructor(maxBytes: number) {
    this.buffer = new Uint8Array(maxBytes);
    this.write(OPENING);
  }

  /** Says whether the rule fitted, with `reserved` bytes to spare. */
  add(rule: string, reserved = 0): boolean {
    const fits = this.length + 1 + rule.length + reserved + CLOSING.length <= this.buffer.length;
    if (fits) this.write(`,${rule}`);
    return fits;
  }

  close(): Uint8Array {
    this.write(CLOSING);
    return this.buffer.slice(0, this.length);
  }

  private write(text: string): void {
    this.buffer.set(encodeText(text), this.length);
    this.length += text.length;
  }
}

function* exceptionsFor(allowlist: readonly string[]) {
  const rules: string[] = [];
  for (const domain of allowlist) {
    if (rules.push(ruleFor(domain, 'ignore-previous-rules')) % DOMAINS_PER_STEP === 0) yield;
  }
  return rules;
}

function* writeRules<Id>(
  sources: SafariSource<Id>[],
  allowlist: readonly string[],
  file: RuleFile,
) {
  const exceptions = yield* exceptionsFor(allowlist);
  const reserved = sum(exceptions.map((rule) => 1 + rule.length));
  const settled = new Set(allowlist);
  const cut: SafariRules<Id>['cut'] = [];
  let blockedDomains = 0;

  function* addBlocks({ id, domains, thirdPartyOnly }: SafariSource<Id>) {
    let fitted = 0;
    for (const domain of domains) {
      if (!domainsCovering(domain).some((above) => settled.has(above))) {
        if (cut.length > 0 || !file.add(ruleFor(domain, 'block', thirdPartyOnly), reserved)) {
          cut.push({ id, fitted });
          return;
        }
        settled.add(domain);
        blockedDomains++;
      }
      if (++fitted % DOMAINS_PER_STEP === 0) yield;
    }
  }

  for (const source of sources) yield* addBlocks(source);
  // An exception undoes only the rules before it.
  for (const [position, rule] of exceptions.entries()) {
    file.add(rule);
    if (position % DOMAINS_PER_STEP === 0) yield;
  }
  return { bytes: file.close(), blockedDomains, cut };
}

/** Fills Safari's rule file from the sources in order, in slices. The allowlist's room comes first. */
export const buildSafariRules = <Id>(
  sources: SafariSource<Id>[],
  allowlist: readonly string[],
  maxBytes = MAX_SAFARI_BYTES,
): Promise<SafariRules<Id>> => inSlices(writeRules(sources, allowlist, new RuleFile(maxBytes)));
