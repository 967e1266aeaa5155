import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';

const COMMAND = 'dist/wine-events.js';
const COMMON_SOURCES = ['contract/src/**', 'scripts/{build*,expo}.ts', 'package-lock.json'];

async function buildCommand(): Promise<void> {
  await build({
    entryPoints: ['cli/src/main.ts'],
    outfile: COMMAND,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Our workspaces go into the file; other packages stay in node_modules.
    packages: 'external',
    alias: Object.fromEntries(
      ['contract', 'server', 'simulators'].map((name) => [`@wine/${name}`, `./${name}/src/index.ts`]),
    ),
  });
}

const targets = {
  command: {
    label: 'the command',
    output: COMMAND,
    sources: ['{cli,server,simulators}/{src,migrations}/**'],
    build: buildCommand,
  },
  web: {
    label: 'the web app (a minute or two the first time)',
    output: 'dist/web/service-worker.js',
    sources: ['app/{src,public}/**', 'app/*.{ts,json}'],
    build: async () => (await import('./build-web')).buildWeb(),
  },
};

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync([...sources, ...COMMON_SOURCES], { ignore: '**/*.test.*' }).sort())
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

mkdirSync('dist', { recursive: true });
const wanted = process.argv[2];
for (const [name, target] of Object.entries(targets).filter(([name]) => !wanted || name === wanted)) {
  const stamp = `dist/.${name}-sources`;
  const sources = fingerprint(target.sources);
  if (existsSync(target.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) continue;
  console.log(`Building ${target.label}…`);
  rmSync(stamp, { force: true });
  await target.build();
  writeFileSync(stamp, sources);
}
