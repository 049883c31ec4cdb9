import {
  type CountryCode,
  formatIncompletePhoneNumber,
  isPossiblePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

function getCountryCode(country: string): CountryCode | undefined {
  return isSupportedCountry(country) ? country : undefined;
}

export function formatPartialPhone(text: string, country: string): string {
  return formatIncompletePhoneNumber(text, getCountryCode(country));
}

/** Formats an E.164 number in national form if it belongs to `country`, else in international form. */
export function formatPhone(phone: string, country: string): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.country === country ? number.formatNational() : number.formatInternational();
}

/** Checks the length only; the server decides whether the number is valid. */
export function isCompletePhone(text: string, country: string): boolean {
  return isPossiblePhoneNumber(text, getCountryCode(country));
}
