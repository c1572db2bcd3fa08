import { domainsCovering } from '../model/host';

/** A test of whether a host is one of `domains` or lies beneath one. */
export function coveredBy(domains: readonly string[]): (host: string) => boolean {
  const listed = new Set(domains);
  return (host) => domainsCovering(host).some((domain) => listed.has(domain));
}
