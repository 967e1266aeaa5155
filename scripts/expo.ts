import { execa } from 'execa';

/** Offline and without telemetry: a build needs nothing but the installed packages. */
export async function exportApp(platforms: string[], outputDir: string): Promise<void> {
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const exporting = execa(
    'expo',
    ['export', ...platforms.flatMap((platform) => ['-p', platform]), '--output-dir', outputDir, ...bytecode],
    {
      cwd: 'app',
      preferLocal: true,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
      stdin: 'ignore',
    },
  );
  for await (const line of exporting) if (/Bundl|%|\.hbc/.test(line)) console.log(`  ${line}`);
}
