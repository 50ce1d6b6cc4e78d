import { headingKey } from './layout';

/** An ending with one of these says what a column holds, as "Qty sold" does, and is no shop's name. */
const CHANGES_THE_MEANING =
  /\b(sold|order(ed|s)?|total|value|new|old|last|prev(ious)?|committed|incoming|reserved|needed|owed|out|used|damaged|received|status|type|date|name|id|no|code|notes?|enabled|for|per|case|cases|pack|sale|tax|percent|diff(erence)?|change|ytd|\d+)\b/;
const SET_OFF = /^(.+?)\s*(?:[[(](.+)[\])]|(?: [-–—@]|:| at) (.+))$/;
const LONGEST_NAME_WORDS = 4;

/**
 * Each heading less the name of a shop or place at its end, or undefined if it has none. That name is set off, as in
 * "Price [My Shop]", or else it ends several headings that `isKnown` without it.
 */
export function withoutPlaces(headings: string[], isKnown: (key: string) => boolean): (string | undefined)[] {
  const splits = headings.map((heading) => {
    const [, start, bracketed, dashed] = SET_OFF.exec(heading.slice(0, 100)) ?? [];
    const words = headingKey(heading).split(' ');
    const ways = start
      ? [{ stem: headingKey(start), place: headingKey(bracketed ?? dashed ?? ''), isSetOff: true }]
      : words.slice(1, 1 + LONGEST_NAME_WORDS).map((_, at) => ({
          stem: words.slice(0, -1 - at).join(' '),
          place: words.slice(-1 - at).join(' '),
          isSetOff: false,
        }));
    return ways.find(({ stem, place }) => isKnown(stem) && !CHANGES_THE_MEANING.test(place));
  });
  const isShared = (place: string): boolean => splits.filter((split) => split?.place === place).length > 1;
  return splits.map((split) => (split && (split.isSetOff || isShared(split.place)) ? split.stem : undefined));
}
