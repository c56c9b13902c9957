import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import corePackage from '../core/package.json' with { type: 'json' };
import serverPackage from './package.json' with { type: 'json' };

/** `outputDirectory` must be inside the repository, because the bundles import from node_modules. */
export async function bundleEntryPoints(
  entryPoints: Record<string, string>,
  outputDirectory: string,
): Promise<void> {
  const dependencyNames = Object.keys({
    ...corePackage.dependencies,
    ...serverPackage.dependencies,
  });
  await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    // core/ is TypeScript source, so it is the one dependency that is inlined.
    external: dependencyNames.filter((name) => name !== corePackage.name),
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    sourcesContent: false,
  });
}
