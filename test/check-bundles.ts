import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { EXPO_ENVIRONMENT } from '@inlay/dev/expo-environment';
import { TEST_PASSWORD } from '@inlay/dev/test-logins';

// Exports the production iOS and Android bundles, and checks that they hold no dev or test code.

const outputDirectory = fileURLToPath(new URL('output/native', import.meta.url));
const exportFlags = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--source-maps',
];

execFileSync('npx', ['expo', 'export', ...exportFlags, '--output-dir', outputDirectory], {
  cwd: fileURLToPath(new URL('../mobile', import.meta.url)),
  env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.inlay.example' },
});

for (const platform of ['ios', 'android']) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const bundlePath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.js')),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));

  assert.ok(projectSources.includes('/mobile/device/secureTokenStore.ts'));
  assert.deepEqual(
    projectSources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
    [],
  );
  assert.ok(!sources.some((source) => source.includes('/react-native-web/')));
  assert.ok(!readFileSync(bundlePath, 'utf8').includes(TEST_PASSWORD));
  console.log(`${platform}: ${projectSources.length} project modules, none from dev/ or test/`);
}
