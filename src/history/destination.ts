import { type Address, isLocal, parseAddress } from '../model/address';
import { normaliseHost } from '../model/host';
import { remembering } from './remembering';

export type DestinationKind = 'host' | 'address' | 'unknown';

/** What a contact is listed under: its host, or else its address, or else the empty string. */
export interface Destination {
  destination: string;
  kind: DestinationKind;
}

/** A two-letter country code, `LOCAL_PLACE` or `UNKNOWN_PLACE`. */
export type Place = string;
export const LOCAL_PLACE = 'local';
export const UNKNOWN_PLACE = 'unknown';

/** The far end of a connection. */
export interface Endpoint extends Destination {
  ip: string | null;
  place: Place;
}

export type CountryOf = (address: Address) => string | null;
export type ReadEndpoint = (domain: string | null, ip: string | null) => Endpoint;

export const UNKNOWN_ENDPOINT: Endpoint = {
  destination: '',
  kind: 'unknown',
  ip: null,
  place: UNKNOWN_PLACE,
};

export const hostOf = ({ destination, kind }: Destination): string | null =>
  kind === 'host' ? destination : null;

export const destinationLabel = ({ destination, kind }: Destination): string =>
  kind === 'unknown' ? 'Unknown destination' : destination;

/** Normalises what iOS gave. A `domain` that is an address counts as the address. */
export function endpointReader(countryOf: CountryOf): ReadEndpoint {
  const readHost = remembering(normaliseHost);
  const readAddress = remembering((text): Endpoint | null => {
    const address = parseAddress(text.trim());
    if (!address) return null;
    const ip = address.toString();
    const place = isLocal(address) ? LOCAL_PLACE : (countryOf(address) ?? UNKNOWN_PLACE);
    return { destination: ip, kind: 'address', ip, place };
  });

  return (domain, ip) => {
    const host = readHost(domain ?? '');
    const address = readAddress(ip ?? '');
    if (host === null) return address ?? readAddress(domain ?? '') ?? UNKNOWN_ENDPOINT;
    const located = address ?? UNKNOWN_ENDPOINT;
    return { destination: host, kind: 'host', ip: located.ip, place: located.place };
  };
}
