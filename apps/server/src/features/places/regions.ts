/** Whether what someone wrote after a town's name, such as "ME" or "Allemagne", fits that town. */
import { fold } from '@tto/model/search-text';

const LANGUAGES = ['en', 'fr', 'de', 'es', 'it'];

const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  GB: ['uk', 'u k', 'gbr', 'great britain', 'angleterre'],
  US: ['usa', 'u s a', 'u s', 'united states of america'],
  DE: ['d', 'ger', 'deu'],
  NL: ['holland', 'the netherlands', 'nld'],
  CZ: ['czech republic'],
  TR: ['turkey'],
  AE: ['uae'],
};

/** GeoNames gives these numbers, where people write letters. */
const REGION_CODES: Record<string, string> = {
  Alberta: 'ab',
  'British Columbia': 'bc',
  Manitoba: 'mb',
  'New Brunswick': 'nb',
  'Newfoundland and Labrador': 'nl',
  'Nova Scotia': 'ns',
  Ontario: 'on',
  'Prince Edward Island': 'pe',
  Quebec: 'qc',
  Saskatchewan: 'sk',
  'Australian Capital Territory': 'act',
  'New South Wales': 'nsw',
  'Northern Territory': 'nt',
  Queensland: 'qld',
  'South Australia': 'sa',
  Tasmania: 'tas',
  Victoria: 'vic',
  'Western Australia': 'wa',
};

const namesByCountry = new Map<string, string[]>();

function countryNames(country: string): string[] {
  const names = namesByCountry.get(country) ?? [
    country.toLowerCase(),
    ...LANGUAGES.map((language) =>
      fold(new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? ''),
    ),
    ...(OTHER_COUNTRY_NAMES[country] ?? []),
  ];
  namesByCountry.set(country, names);
  return names;
}

export interface Whereabouts {
  country: string;
  regionCode: string;
  region: string;
}

/** `written` is folded: a region, a country, or the two in a row. */
export function liesIn({ country, regionCode, region }: Whereabouts, written: string): boolean {
  const regions = [fold(region), regionCode.toLowerCase(), REGION_CODES[region]];
  return (
    regions.includes(written) ||
    countryNames(country).some(
      (name) => written === name || regions.some((own) => written === `${own} ${name}`),
    )
  );
}
