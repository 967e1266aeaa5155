import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db';
import type { Files } from './files';
import type { Jobs } from './jobs';
import type { Mailer } from './mailer';
import type { Notifier } from './notifier';
import type { Secrets } from './secrets';

/** Everything outside a feature's own code. */
export interface Context {
  config: Config;
  db: Db;
  clock: Clock;
  jobs: Jobs;
  secrets: Secrets;
  mailer: Mailer;
  notifier: Notifier;
  files: Files;
  /** The built web app, if it is served. */
  webDir: string | undefined;
  log: Logger;
}

/** Makes a cache or a queue once for each server, since one process can run several. */
export function perServer<Value, Given extends object = Context>(
  create: (ctx: Given) => Value,
): (ctx: Given) => Value {
  const values = new WeakMap<Given, Value>();
  return (ctx) => {
    if (!values.has(ctx)) values.set(ctx, create(ctx));
    return values.get(ctx) as Value;
  };
}
