/** `3/14` or `3/14/1980`, for `03-14` or `1980-03-14`. */
export function typedBirthday(birthday: string | null): string {
  const [day, month, year] = (birthday ?? '').split('-').reverse();
  return month ? [Number(month), Number(day), year].filter(Boolean).join('/') : '';
}

/** The other way. Text of any other form stays as it is, for the contract to refuse. */
export function storedBirthday(typed: string): string {
  const [, month, day = '', year] = /^(\d\d?)[/. -](\d\d?)(?:[/. -](\d{4}))?$/.exec(typed.trim()) ?? [];
  return month ? [year, month.padStart(2, '0'), day.padStart(2, '0')].filter(Boolean).join('-') : typed;
}
