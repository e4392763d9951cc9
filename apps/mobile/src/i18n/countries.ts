import english from 'i18n-iso-countries/langs/en.json';

const names: Record<string, string | string[]> = english.countries;

/** From a list, because Hermes has no Intl.DisplayNames. */
export function countryName(code: string | null): string {
  const [shortest = code ?? ''] = [names[code ?? ''] ?? []]
    .flat()
    .filter((name) => name.length > 3 && !name.includes('.'))
    .sort((a, b) => a.length - b.length);
  return shortest;
}
