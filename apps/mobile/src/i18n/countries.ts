import english from 'i18n-iso-countries/langs/en.json';

const names: Record<string, string | string[]> = english.countries;

/** From a list, because Hermes has no Intl.DisplayNames. */
export function countryName(code: string | null): string {
  // The first name is the official one, which for some countries is too long for a row.
  const all = [names[code ?? ''] ?? code ?? ''].flat();
  return all.find((name) => name.length <= 20) ?? all[0] ?? '';
}
