import { StyleSheet } from 'react-native';
import { type Country, countryByCode } from '../../catalog/countries';
import { countOf } from '../../model/quantities';
import { describeParts } from '../kit/bars';
import { useTheme } from '../theme';
import { Chart } from './chart';
import type { Point } from './chart-messages';

const MOST_DESCRIBED = 10;

interface WorldMapProps {
  /** The code of the country where arcs start. Without one there are only points. */
  home: string | null;
  countries: readonly { code: string; amount: number }[];
  format(amount: number): string;
  selected?: string | null;
  onSelect?(code: string): void;
}

const pointOf = ({ lon, lat }: Country): Point => [lon, lat];

export function WorldMap({ home, countries, format, selected = null, onSelect }: WorldMapProps) {
  const { colors, tones } = useTheme();
  const origin = home === null ? null : countryByCode(home);
  const reached = countries
    .flatMap(({ code, amount }) => {
      const country = countryByCode(code);
      return country ? { ...country, amount } : [];
    })
    .sort((a, b) => b.amount - a.amount);
  const most = reached[0]?.amount || 1;
  const heaviest = reached
    .slice(0, MOST_DESCRIBED)
    .map(({ name, amount }) => ({ label: name, value: amount }));
  return (
    <Chart
      description={`World map of ${countOf(reached.length, 'country', 'countries')}. ${describeParts(heaviest, format)}`}
      style={styles.map}
      onTap={onSelect}
      drawing={{
        kind: 'map',
        home: origin && pointOf(origin),
        destinations: reached.map((country) => ({
          code: country.code,
          point: pointOf(country),
          weight: country.amount / most,
        })),
        selected,
        colors: {
          land: colors.separator,
          border: colors.card,
          reached: `${tones.blue.solid}4D`,
          arc: tones.blue.solid,
          selected: tones.orange.solid,
          home: colors.text,
        },
      }}
    />
  );
}

const styles = StyleSheet.create({ map: { width: '100%', aspectRatio: 1.6 } });
