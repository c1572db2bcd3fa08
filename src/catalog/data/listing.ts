import type { TrackerCategory } from '../../model/category';

/** Names separated by white space, so that a long list stays a few lines. */
export type Words = string;

export const words = (text: Words = ''): string[] => text.match(/\S+/g) ?? [];

/** A company and its domains. Those under a tracker category make up the full list. */
export interface Listing extends Partial<Record<TrackerCategory, Words>> {
  name: string;
  about?: string;
  /** Domains that are no trackers. */
  services?: Words;
  /** Domains under which the company serves its customers' sites and servers. */
  hosting?: Words;
}

/** By company id. Users' company blocks store the id, so it outlives a change of name. */
export type Listings = Record<string, Listing>;

/** By bundle id. The domain is given only where the id does not spell it. */
export type KnownApps = Record<string, [name: string, domain?: string]>;
