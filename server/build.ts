import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import corePackage from '../core/package.json' with { type: 'json' };
import serverPackage from './package.json' with { type: 'json' };

// Usage: tsx build.ts [output_directory]. The directory must be inside the repository, because
// the bundles import third-party packages from node_modules.
const outputDirectory = process.argv[2] ?? 'dist';

const dependencyNames = Object.keys({ ...corePackage.dependencies, ...serverPackage.dependencies });

await build({
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: { main: 'main.ts', operator: 'operator/main.ts' },
  outdir: outputDirectory,
  bundle: true,
  // core/ is TypeScript source, so it is the one dependency that is inlined.
  external: dependencyNames.filter((name) => name !== corePackage.name),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'info',
});
