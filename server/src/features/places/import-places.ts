import { sql } from 'kysely';
import type { Db, Trx } from '../../platform/db';
import { insertMany } from '../../platform/insert-many';
import { StartupError } from '../../platform/startup-error';
import type { Row } from '../../platform/tables';
import { pointAlong } from './geometry';
import type { Block } from './georef-records';
import { loadBundledPlaces, lockPlaces } from './load-bundled';
import { toPlaceRow } from './place-row';
import { findProvince } from './provinces';
import { readGeoref } from './read-georef';

const BATCH_SIZE = 500;
const UNNAMED = /^(calle )?(s ?\/?n|sin nombre)?$/i;

export interface ImportOptions {
  sources: string[];
  /** Names or INDEC ids; none means the whole country. */
  provinces: string[];
  onProgress(recordsRead: number): void;
}

/** Holds one batch in memory, and for each street only its id. */
class Loader {
  readonly counts = { localities: 0, streets: 0, blocks: 0 };
  private readonly cleared = new Set<string>();
  private readonly streetIds = new Map<string, number>();
  private localities: Partial<Row<'places'>>[] = [];
  private blocks: Block[] = [];

  constructor(private readonly trx: Trx) {}

  async add(record: Block | Parameters<typeof toPlaceRow>[0]): Promise<void> {
    await this.clearOnce(record.province, record.kind === 'block');
    if (record.kind !== 'block') this.localities.push(toPlaceRow(record));
    else if (!UNNAMED.test(record.name)) this.blocks.push(record);
    if (this.localities.length + this.blocks.length >= BATCH_SIZE) await this.flush();
  }

  async flush(): Promise<void> {
    const { localities, blocks, streetIds } = this;
    [this.localities, this.blocks] = [[], []];
    if (localities.length > 0) await insertMany(this.trx, 'places', localities).execute();

    const unseen = new Map(
      blocks.filter(({ streetKey }) => !streetIds.has(streetKey)).map((block) => [block.streetKey, block]),
    );
    const streets = [...unseen.values()].map(({ streetKey, name, city, province, path }) => ({
      ...toPlaceRow({ kind: 'street', name, city, province, ...pointAlong(path, 0.5), approximate: false }),
      streetKey,
    }));
    const added =
      streets.length > 0
        ? await insertMany(this.trx, 'places', streets).returning(['id', 'streetKey']).execute()
        : [];
    for (const { id, streetKey } of added) streetIds.set(streetKey ?? '', id);

    // A block with neither numbers nor a zone could answer nothing.
    const rows = blocks
      .filter(({ sides, zone }) => sides.length > 0 || zone !== '')
      .map(({ streetKey, sides, path, zone }) => {
        const numbers = sides.length > 0 ? sides.flat() : [-1];
        return {
          streetId: streetIds.get(streetKey),
          sides,
          low: Math.min(...numbers),
          high: Math.max(...numbers),
          path,
          zone,
          ...pointAlong(path, 0.5),
        };
      });
    if (rows.length > 0) await insertMany(this.trx, 'blocks', rows).execute();
    this.counts.localities += localities.length;
    this.counts.streets += streets.length;
    this.counts.blocks += rows.length;
  }

  /** What a province had of this sort, bundled or imported, makes way when its first record arrives. */
  private async clearOnce(province: string, streets: boolean): Promise<void> {
    if (this.cleared.has(`${province} ${streets}`)) return;
    this.cleared.add(`${province} ${streets}`);
    await sql`
      with gone as (delete from places where province = ${province} and (kind = 'street') = ${streets} returning id)
      delete from blocks where street_id in (select id from gone)`.execute(this.trx);
  }
}

/** One transaction: lookups go on meanwhile with the old places, and a bad file changes nothing. */
export async function importPlaces(
  db: Db,
  { sources, provinces, onProgress }: ImportOptions,
): Promise<Loader['counts']> {
  const unknown = provinces.find((name) => !findProvince(name));
  if (unknown !== undefined) throw new StartupError(`"${unknown}" is no province of Argentina.`);
  const wanted = provinces.map(findProvince);
  await loadBundledPlaces(db);
  const counts = await db.transaction().execute(async (trx) => {
    await lockPlaces(trx);
    const loader = new Loader(trx);
    let read = 0;
    for (const source of new Set(sources)) {
      const before = read;
      for await (const record of readGeoref(source)) {
        if (wanted.length === 0 || wanted.includes(record.province)) await loader.add(record);
        if (++read % 50_000 === 0) onProgress(read);
      }
      if (read === before) throw new StartupError(`${source} holds no places. Nothing was changed.`);
    }
    await loader.flush();
    return loader.counts;
  });
  await sql`analyze places, blocks`.execute(db);
  return counts;
}
