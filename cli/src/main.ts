#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import {
  migrateDatabase,
  readBaseConfig,
  readServeConfig,
  type Server,
  StartupError,
  startServer,
} from '@wine/server';
import { program } from 'commander';
import { pino } from 'pino';
import { startDemo } from './demo/start-demo';

/** The build puts the web app beside this file. */
const webDir = fileURLToPath(new URL('web', import.meta.url));

function stopOnSignals(server: Server): void {
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.stop().then(() => process.exit()));
}

program.name('wine-events').description('Wine events and tickets. Settings are environment variables.');

program
  .command('demo')
  .description('run everything with no set-up: embedded database, simulated payments, sample data')
  .option('--lan', 'listen on the local network too, for a phone')
  .action(async ({ lan = false }: { lan?: boolean }) => stopOnSignals(await startDemo({ lan, webDir })));

program
  .command('serve')
  .description('run in production')
  .action(async () => {
    const config = readServeConfig();
    const log = pino({ level: config.logLevel });
    stopOnSignals(await startServer({ config, log, webDir }));
    log.info({ host: config.host, port: config.port, publicUrl: config.publicUrl }, 'listening');
  });

program
  .command('migrate')
  .description("bring the database up to date: DATABASE_URL's, or else the demo's")
  .action(async () => {
    const config = readBaseConfig();
    const ran = await migrateDatabase(config, pino({ level: config.logLevel }));
    console.log(ran.length > 0 ? `Ran ${ran.join(', ')}.` : 'The database is up to date.');
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
