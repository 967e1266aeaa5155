import { foldText } from '@wine/contract';

const MOST_WORDS = 10;

/** Words that people add to an address or leave out of it at will. */
const FILLER = new Set([
  'av',
  'avda',
  'avenida',
  'calle',
  'al',
  'n',
  'no',
  'nro',
  'numero',
  'gral',
  'general',
  'provincia',
  'pcia',
  'argentina',
]);

/** Only what the database's own `fold` keeps, which also makes them safe inside a tsquery. */
export function wordsOf(text: string): string[] {
  return (foldText(text).match(/[a-z0-9]+/g) ?? []).slice(0, MOST_WORDS);
}

/** `1.286` is one number, and `C.A.B.A.` one word. */
export function addressWordsOf(text: string): string[] {
  const words = wordsOf(text.replace(/(?<=\d)\.(?=\d{3}\b)|(?<=\b\p{L})\.(?=\p{L}\b)/gu, ''));
  const meaningful = words.filter((word) => !FILLER.has(word));
  return meaningful.length > 0 ? meaningful : words;
}

/** Every word as the start of one, except numbers. */
export function toPrefixQuery(words: string[]): string {
  return words.map((word) => (/^\d+$/.test(word) ? word : `${word}:*`)).join(' & ');
}
