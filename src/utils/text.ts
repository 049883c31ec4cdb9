/** Formats as in "1 pet" or "2 pets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Formats as in "Biscuit, Miso and Clover". Hermes has no `Intl.ListFormat`. */
export function formatNameList(names: string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Joins the non-empty `parts` as in "Full groom · 10:30 AM". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName;
}
