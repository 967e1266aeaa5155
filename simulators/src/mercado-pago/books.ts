import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import type { Payment } from './payments';
import type { Preference } from './preferences';

export interface Options {
  clientId: string;
  clientSecret: string;
  webhookSecret: string;
  /** The one address registered for OAuth. */
  redirectUri: string;
  /** Where its pages are reached. */
  baseUrl: string;
  /** The real service takes only public https addresses. */
  allowHttp: boolean;
  now?: () => Date;
  /** Keeps the books across restarts. */
  stateFile?: string;
}

interface Records {
  /** Raising `epoch` revokes every token given out before. */
  sellers: { id: number; verified: boolean; epoch: number };
  /** Authorization codes, access tokens and refresh tokens. */
  grants: {
    kind: 'code' | 'access' | 'refresh';
    sellerId: number;
    epoch: number;
    expiresAt: number;
    challenge?: string;
  };
  preferences: Preference;
  payments: Payment;
}

/** All that the simulated service remembers. Its file is a journal, one change on each line. */
export class Books {
  private readonly tables = {
    sellers: new Map(),
    grants: new Map(),
    preferences: new Map(),
    payments: new Map(),
  };
  private readonly paymentIds = new Map<string, Set<number>>();

  constructor(private readonly file?: string) {
    const lines = file && existsSync(file) ? readFileSync(file, 'utf8').split('\n').slice(0, -1) : [];
    for (const line of lines)
      this.remember(...(JSON.parse(line) as [keyof Records, string, Records[keyof Records]]));
  }

  get<Table extends keyof Records>(table: Table, key: string | number): Records[Table] | undefined {
    return this.tables[table].get(String(key));
  }

  all<Table extends keyof Records>(table: Table): Records[Table][] {
    return [...this.tables[table].values()];
  }

  count(table: keyof Records): number {
    return this.tables[table].size;
  }

  put<Table extends keyof Records>(
    table: Table,
    key: string | number,
    record: Records[Table],
  ): Records[Table] {
    this.remember(table, String(key), record);
    if (this.file) appendFileSync(this.file, `${JSON.stringify([table, String(key), record])}\n`);
    return record;
  }

  paymentsFor(reference: string): Payment[] {
    return [...(this.paymentIds.get(reference) ?? [])].flatMap((id) => this.get('payments', id) ?? []);
  }

  private remember(table: keyof Records, key: string, record: Records[keyof Records]): void {
    this.tables[table].set(key, record);
    if (!('transaction_amount' in record)) return;
    const reference = record.external_reference;
    this.paymentIds.set(reference, (this.paymentIds.get(reference) ?? new Set<number>()).add(record.id));
  }
}

export interface Faults {
  dropWebhooks: boolean;
  delayMs: number;
  /** An HTTP status that every API call answers with. */
  failWith: number | null;
  hideFromSearch: boolean;
}

export interface World {
  options: Options;
  books: Books;
  faults: Faults;
  now(): Date;
}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly error: string,
    message: string = error,
  ) {
    super(message);
  }
}

export function isAcceptedUrl({ options }: World, url: string): boolean {
  if (!URL.canParse(url)) return false;
  const { protocol, hostname } = new URL(url);
  if (options.allowHttp) return protocol === 'http:' || protocol === 'https:';
  return protocol === 'https:' && !/^(localhost|127\.)/.test(hostname);
}
