import { startPostgres } from './postgres';

export default async function setup({ provide }) {
  const postgres = await startPostgres({ fsync: 'off' });
  provide('postgresUrl', postgres.url);
  return postgres.stop;
}
