import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Router from 'lucide-react-native/icons/router';
import { countryByCode } from '../../catalog/countries';
import { LOCAL_PLACE, type Place } from '../../history/destination';
import { IconTile } from '../kit/avatar';
import { Text } from '../kit/text';

/** From a capital letter to the regional indicator, two of which make a flag. */
const FLAG_OFFSET = 0x1f1a5;

export const isCountry = (place: Place): boolean => countryByCode(place) !== null;

export const placeNameOf = (place: Place): string =>
  place === LOCAL_PLACE ? 'Local' : (countryByCode(place)?.name ?? 'Unknown country');

export function PlaceIcon({ place, size = 30 }: { place: Place; size?: number }) {
  if (!isCountry(place)) {
    const icon = place === LOCAL_PLACE ? Router : CircleQuestionMark;
    return <IconTile icon={icon} tone="gray" size={size} />;
  }
  return (
    <Text
      aria-hidden
      centered
      allowFontScaling={false}
      style={{ minWidth: size, fontSize: size * 0.8, lineHeight: size }}
    >
      {String.fromCodePoint(...[...place].map((letter) => letter.charCodeAt(0) + FLAG_OFFSET))}
    </Text>
  );
}
