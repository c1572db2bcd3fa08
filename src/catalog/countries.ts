import countries from '../../generated/country-names.json';

export interface Country {
  code: string;
  name: string;
  /** With `lat`, the point at which the map's arcs aim. */
  lon: number;
  lat: number;
}

/** Sorted by name. */
export const COUNTRIES: readonly Country[] = countries;

const byCode = new Map(COUNTRIES.map((country) => [country.code, country]));

export const countryByCode = (code: string): Country | null => byCode.get(code) ?? null;
