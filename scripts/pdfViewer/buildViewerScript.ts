// Bundles viewerPage.ts and pdf.js into the string that the app embeds.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT_DIRECTORY } from '../lib/paths';

const outputPath = path.join(
  ROOT_DIRECTORY,
  'src/services/device/pdfViewer/generated/viewerScript.json',
);

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'viewerPage.ts')],
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['safari15', 'chrome90'],
  logLevel: 'error',
  write: false,
});

mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(
  outputPath,
  JSON.stringify(outputFiles.map(file => file.text).join('')),
);
