import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import * as v from 'valibot';
import { StartupError } from '../../platform/startup-error';
import { type Block, CsvLocality, JsonBlock, JsonLocality } from './georef-records';
import type { PlaceFacts } from './place-row';

type GeorefRecord = PlaceFacts | Block;

const DOWNLOAD_TIMEOUT_MS = 4 * 3_600_000;

async function openText(source: string): Promise<Readable> {
  const decode = (bytes: ReadableStream): Readable =>
    Readable.from(bytes.pipeThrough(new TextDecoderStream('utf-8', { fatal: true })));
  if (!/^https?:\/\//i.test(source))
    return decode(Readable.toWeb(createReadStream(source)) as ReadableStream);
  const response = await fetch(source, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
  return decode(response.body);
}

function check(
  schema: v.GenericSchema<never, GeorefRecord> | v.GenericSchema<unknown, GeorefRecord>,
  record: unknown,
  line: number,
): GeorefRecord {
  const result = v.safeParse(schema, record, { abortEarly: true });
  if (result.success) return result.output;
  throw new Error(
    `line ${line}: ${v.getDotPath(result.issues[0]) ?? 'the record'} ${result.issues[0].message}`,
  );
}

async function* readCsv(text: Readable): AsyncGenerator<GeorefRecord> {
  const columns = (names: string[]): string[] => names.map((name) => name.trim().toLowerCase());
  // The country's localities are under a megabyte. A spreadsheet here saves them with semicolons.
  const content = (await text.toArray()).join('');
  const rows = parse(content, {
    columns,
    delimiter: content.match(/[,;\t]/)?.[0],
    trim: true,
    info: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  for await (const { record, info } of rows) yield check(CsvLocality, record, info.lines);
}

async function* readNdjson(text: Readable): AsyncGenerator<GeorefRecord> {
  let line = 0;
  for await (const content of createInterface({ input: text, crlfDelay: Infinity })) {
    line++;
    if (content.trim() === '') continue;
    const json = v.safeParse(
      v.pipe(
        v.string(),
        v.parseJson(),
        v.custom<object>((value) => typeof value === 'object' && value !== null),
      ),
      content,
    );
    if (!json.success) throw new Error(`line ${line}: it is not a JSON object`);
    // The first line describes the file.
    if ('cantidad' in json.output && 'version' in json.output) continue;
    yield check('calle' in json.output ? JsonBlock : JsonLocality, json.output, line);
  }
}

/** Streams a file or a URL: CSV if its name ends so, else NDJSON. */
export async function* readGeoref(source: string): AsyncGenerator<GeorefRecord> {
  try {
    yield* (/\.csv($|\?)/i.test(source) ? readCsv : readNdjson)(await openText(source));
  } catch (error) {
    throw new StartupError(`${source}: ${(error as Error).message}. Nothing was changed.`);
  }
}
