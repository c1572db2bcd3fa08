import { z } from 'zod';

export const MAX_APP_ID_LENGTH = 255;
export const appIdSchema = z
  .string()
  .trim()
  .min(1, 'Choose an app')
  .max(MAX_APP_ID_LENGTH)
  .overwrite(normaliseAppId)
  .refine((appId) => appId === appId.trim(), 'That is not an app’s id');

// Some old bundle ids begin with a team id of their own, so there may be two.
const TEAM_PREFIX = /^(?:(?:[A-Z0-9]{10})?\.)+/;
const EXTENSION_LABEL =
  /(extension|widgets?|notification(service|content)|intents(ui)?|appex|(service|content|share|widget)ext)$|^(nse|share|today|clip|notifications|watchkitapp)$/i;
const SHORTEST_PARENT = 3;

/**
 * The app that traffic belongs to: no team prefix, and an extension folded into its parent.
 * Only telltale names fold, because `com.example.chat.pro` may well be an app of its own.
 */
export function normaliseAppId(identifier: string): string {
  const labels = identifier.replace(TEAM_PREFIX, '').split('.');
  const end = labels.findIndex((label, at) => at >= SHORTEST_PARENT && EXTENSION_LABEL.test(label));
  return (end === -1 ? labels : labels.slice(0, end)).join('.') || 'unknown';
}

/** The registrable domain that a bundle id spells backwards: `uk.co.example.app` gives `example.co.uk`. */
export function spelledDomain(
  appId: string,
  isPublicSuffix: (domain: string) => boolean,
): string | null {
  const [topLevel = '', ...labels] = appId.toLowerCase().split('.');
  let domain = topLevel;
  for (const label of labels) {
    domain = `${label}.${domain}`;
    if (!isPublicSuffix(domain)) return domain;
  }
  return null;
}
