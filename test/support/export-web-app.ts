import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { EXPO_ENVIRONMENT } from '@inlay/dev/expo-environment';

export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../output/web', import.meta.url));

/** Bundles the dev entry for the browser. `SKIP_EXPORT=1` reuses the previous bundle. */
export default function exportWebApp() {
  if (process.env.SKIP_EXPORT === '1') return;
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', WEB_APP_DIRECTORY],
    {
      cwd: fileURLToPath(new URL('../../dev/mobile', import.meta.url)),
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
}
