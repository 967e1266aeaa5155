/** @jest-config-loader esbuild-register */
import { createRequire } from 'node:module';

const require = createRequire(`${process.cwd()}/`);

/** Packages that ship only modules, or code that needs Babel. */
const TRANSFORMED =
  'react-native|@react-native|expo|@expo|standard-navigation|jotai|uqr|uuid|lucide|@orpc|rou3|@scure|@formatjs|await-lock';

function project(platform: string) {
  const { watchPlugins: _plugins, passWithNoTests: _pass, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    testMatch: ['<rootDir>/{src,test}/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/environment.ts',
    testEnvironmentOptions: { globalsCleanup: 'off' },
    setupFiles: [...preset.setupFiles, '<rootDir>/test/device-modules.tsx'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

export default {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/start-server.ts',
  testTimeout: 180_000,
};
