import type { PlaceTotal } from '../../history/queries/places';
import { LIVE, type Scope } from '../../history/scope';
import { countOf, formatBytes } from '../../model/quantities';
import { WorldMap } from '../charts/world-map';
import { Row } from '../kit/row';
import { useStack } from '../navigation/routes';
import { describeCounts } from '../traffic/words';
import { useHomeCountry } from './home-country';
import { PlaceIcon, placeNameOf } from './places';

export const placeKey = ({ place }: PlaceTotal): string => place;

const formatContacts = (contacts: number) => countOf(contacts, 'contact');

/** Arcs are as thick as their bytes, or as their contacts in a report, which has no bytes. */
export function TrafficMap({ places, scope }: { places: readonly PlaceTotal[]; scope: Scope }) {
  const stack = useStack();
  return (
    <WorldMap
      home={useHomeCountry()}
      countries={places.map(({ place, bytes, contacts }) => ({
        code: place,
        amount: bytes ?? contacts,
      }))}
      format={scope.source === LIVE ? formatBytes : formatContacts}
      onSelect={(place) => {
        if (places.map(placeKey).includes(place)) stack.navigate('Place', { place, scope });
      }}
    />
  );
}

export function PlaceRow({ total, scope }: { total: PlaceTotal; scope: Scope }) {
  const { place, contacts, blocked, bytes } = total;
  const stack = useStack();
  return (
    <Row
      title={placeNameOf(place)}
      subtitle={describeCounts({ contacts, blocked })}
      value={bytes === null ? undefined : formatBytes(bytes)}
      leading={<PlaceIcon place={place} />}
      onPress={() => stack.navigate('Place', { place, scope })}
    />
  );
}
