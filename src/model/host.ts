import { getPublicSuffix } from 'tldts';
import { toASCII } from 'tr46';
import { z } from 'zod';

const MAX_HOST_LENGTH = 253;
// A last label of digits alone would be an IPv4 address.
const HOSTNAME = /^(?:[a-z0-9_-]{1,63}\.)*(?!\d+$)[a-z0-9_-]{1,63}$/;
const BEYOND_ASCII = /[\u0080-\uffff]/;
const URL_PUNCTUATION = /[/:?#@\\]/;
const SUFFIX_OPTIONS = { extractHostname: false, allowPrivateDomains: true };

/** The one spelling of a host name, for typed input, lists and flows. Null if it is none. */
export function normaliseHost(text: string): string | null {
  let host = text.trim();
  if (host.length > MAX_HOST_LENGTH + 1) return null;
  host = BEYOND_ASCII.test(host) ? (toASCII(host) ?? '') : host.toLowerCase();
  if (host.endsWith('.')) host = host.slice(0, -1);
  return host.length <= MAX_HOST_LENGTH && HOSTNAME.test(host) ? host : null;
}

/** A domain as a person types it, or as a backup holds it. */
export const domainSchema = z.string().transform((text, context) => {
  const domain = normaliseHost(text.trim().replace(/^\*\./, ''));
  if (domain?.includes('.') && !domain.startsWith('-')) return domain;
  context.addIssue(
    URL_PUNCTUATION.test(text) ? 'Enter a domain only' : 'Enter a domain, such as example.com',
  );
  return z.NEVER;
});

/** Whether `host` is `domain` or one of its subdomains. */
export const covers = (domain: string, host: string): boolean =>
  host === domain || host.endsWith(`.${domain}`);

/** The host and each domain above it, most specific first. */
export function domainsCovering(host: string): string[] {
  const domains = [host];
  for (let dot = host.indexOf('.'); dot !== -1; dot = host.indexOf('.', dot + 1)) {
    domains.push(host.slice(dot + 1));
  }
  return domains;
}

/** Whether unrelated owners get names directly under `domain`: `co.uk`, `github.io`. */
export const isPublicSuffix = (domain: string): boolean =>
  getPublicSuffix(domain, SUFFIX_OPTIONS) === domain;
