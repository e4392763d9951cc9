/** Apart from `fields.ts`, because the numbering plans are large and only some screens need them. */
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** E.164, with `;ext=` for an extension. Null when the text is no possible number. */
export function normalizePhone(typed: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // "00" is how most of the world writes "+", whichever country is chosen.
  const text = typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^00/, '+');
  const number = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (!number?.isPossible() || (number.ext?.length ?? 0) > 10) return null;
  return number.ext ? `${number.number};ext=${number.ext}` : number.number;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function countryOfPhone(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

export function callingCodes(): { country: string; code: string }[] {
  return getCountries().map((country) => ({ country, code: `+${getCountryCallingCode(country)}` }));
}
