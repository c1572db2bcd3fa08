import { isLocal, parseAddress } from '../model/address';
import { normaliseAppId } from '../model/app-id';
import { normaliseHost } from '../model/host';

/** A connection as iOS describes it. */
export interface Attempt {
  id: string;
  appId: string;
  host: string | null;
  ip: string | null;
}

/** Who connects to where, in the spelling that rules use. */
export interface Endpoints {
  appId: string;
  host: string | null;
  local: boolean;
}

export function identify(attempt: Attempt): Endpoints & { ip: string | null } {
  const host = normaliseHost(attempt.host ?? '');
  // An app that connects by number gives the address as its host name.
  const numericHost = host === null && parseAddress(attempt.host ?? '') ? attempt.host : null;
  const ip = numericHost ?? attempt.ip;
  const address = ip === null ? null : parseAddress(ip);
  return {
    appId: normaliseAppId(attempt.appId),
    host,
    ip,
    local: address !== null && isLocal(address),
  };
}
