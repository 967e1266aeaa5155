import { randomUUID } from 'node:crypto';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import pg from 'pg';
import { globSync } from 'tinyglobby';
import which from 'which';

export const POSTGRES_HELP =
  'Install PostgreSQL 15 or later (apt-get install postgresql), or set POSTGRES_BIN to the folder of initdb.';

export function findPostgres(): string | null {
  const initdb =
    which.sync('initdb', { nothrow: true }) ??
    globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true })[0];
  return process.env.POSTGRES_BIN ?? (initdb ? dirname(initdb) : null);
}

/** A throwaway server on loopback. */
export async function startPostgres(
  settings: Record<string, string> = {},
): Promise<{ url: string; stop(): Promise<void> }> {
  const bin = findPostgres();
  if (!bin) throw new Error(POSTGRES_HELP);
  const folder = await mkdtemp('/tmp/wine-postgres-');
  await chmod(folder, 0o777);
  // PostgreSQL refuses to run as root.
  const run = execa({ cwd: folder, ...(process.getuid?.() === 0 && { uid: 65_534, gid: 65_534 }) });
  const port = await getPort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...settings,
  });
  await run(join(bin, 'initdb'), [
    '-D',
    'data',
    '-U',
    'wine',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C',
    '--no-sync',
  ]);
  await run(join(bin, 'pg_ctl'), [
    'start',
    '-D',
    'data',
    '-l',
    'log',
    '-o',
    options.map(([name, value]) => `-c ${name}=${value}`).join(' '),
  ]);
  return {
    url: `postgres://wine@127.0.0.1:${port}/postgres`,
    async stop() {
      await run(join(bin, 'pg_ctl'), ['stop', '-D', 'data', '-m', 'immediate']);
      await rm(folder, { recursive: true });
    },
  };
}

/** Returns the URL of a new, empty database on that server. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}
