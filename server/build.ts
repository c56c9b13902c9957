import { bundleEntryPoints } from './bundle.ts';

// Usage: tsx build.ts [output_directory]
const outputDirectory = process.argv[2] ?? 'dist';

await bundleEntryPoints({ main: 'main.ts', operator: 'operator/main.ts' }, outputDirectory);
console.log(`Built main.js and operator.js in ${outputDirectory}`);
