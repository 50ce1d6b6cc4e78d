import { compile } from 'html-to-text';
import { oneLine } from './text';

/** A tag or an entity that web shops write. Other angle brackets, as in "<5 ml>" or "<a@b.com>", are her own. */
const MARKUP =
  /<\/?(p|br|div|span|[biu]|strong|em|[uo]l|li|h[1-6]|a|img|table|meta|style|script)([\s/][^<>]*)?>|&(#\d+|#x[\da-f]+|[a-z]{2,8});/i;

const NO_TAG = /<(?!\/?[a-z][a-z\d]*(:[a-z]+)?[\s/>]|!)/gi;

const toText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    { selector: 'tr', format: 'block' },
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'block' })),
  ],
});

/** The words of some text, whichever program wrote it. The result is only ever shown as text. */
export function withoutMarkup(text: string): string {
  return MARKUP.test(text)
    ? toText(text.replace(NO_TAG, '&lt;')).split('\n').map(oneLine).filter(Boolean).join('\n')
    : text;
}
