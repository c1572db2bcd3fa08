import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Router from 'lucide-react-native/icons/router';
import { countryByCode } from '../../catalog/countries';
import { LOCAL_PLACE, type Place } from '../../history/destination';
import { CodeTile, IconTile } from '../kit/avatar';

export const isCountry = (place: Place): boolean => countryByCode(place) !== null;

export const placeNameOf = (place: Place): string =>
  place === LOCAL_PLACE ? 'Local' : (countryByCode(place)?.name ?? 'Unknown country');

export function PlaceIcon({ place, size = 36 }: { place: Place; size?: number }) {
  if (isCountry(place)) return <CodeTile code={place} size={size} />;
  const icon = place === LOCAL_PLACE ? Router : CircleQuestionMark;
  return <IconTile icon={icon} tone="gray" size={size} />;
}
