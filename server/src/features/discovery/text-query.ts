import { sql } from 'kysely';
import type { Db } from '../../platform/db';
import { wordsOf } from '../places/words';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every spelling that is one letter dropped, added, changed or swapped away. */
function neighboursOf(word: string): string[] {
  if (!/^[a-z]{4,20}$/.test(word)) return [];
  return Array.from({ length: word.length + 1 }, (_, cut) => {
    const [head, tail] = [word.slice(0, cut), word.slice(cut)];
    const edits = LETTERS.flatMap((letter) => [letter + tail, letter + tail.slice(1)]);
    return [tail.slice(1), tail.charAt(1) + tail.charAt(0) + tail.slice(2), ...edits].map(
      (rest) => head + rest,
    );
  }).flat();
}

/**
 * A tsquery for what was typed; null if it has no words. A word matches as the start of one, and if no published
 * word starts that way, as those that are one typo away.
 */
export async function toTextQuery(db: Db, text = ''): Promise<string | null> {
  const words = wordsOf(text);
  if (words.length === 0) return null;
  const typed = words.map((word) => ({ word, neighbours: neighboursOf(word) }));
  const { rows } = await sql<{ term: string }>`
    select coalesce(
      (select typed.word || ':*' from search_words where word >= typed.word and word < typed.word || '~' limit 1),
      (select string_agg(word, ' | ') from search_words where word = any(neighbours)),
      typed.word
    ) as term from json_to_recordset(${JSON.stringify(typed)}::json) as typed (word text, neighbours text[])`.execute(
    db,
  );
  return rows.map(({ term }) => `(${term})`).join(' & ');
}
