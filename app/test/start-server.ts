import { fork } from 'node:child_process';
import { once } from 'node:events';

export default async function startServer() {
  const server = fork(`${__dirname}/server.mts`, { execArgv: ['--import', 'tsx'] });
  const [{ apiUrl, backstageUrl }] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: apiUrl,
    BACKSTAGE_URL: backstageUrl,
    RNTL_SKIP_AUTO_CLEANUP: 'true',
  });
  // It stops by itself when this process ends.
  server.unref();
  server.channel.unref();
}
