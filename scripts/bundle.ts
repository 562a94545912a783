// Builds the release bundle of each platform, or of those that its arguments name,
// and compiles it to Hermes bytecode.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './lib/paths';
import { runCommand } from './lib/runCommand';
import { runScript, ScriptError } from './lib/runScript';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundle');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', '__tests__'];
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

// A release bundle needs an HTTPS address. These bundles are only a check.
const apiUrl = process.env.PLANTROOM_API_URL ?? 'https://plantroom.example';

function assertNoDevelopmentCode(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      source.startsWith(path.join(ROOT_DIRECTORY, directory, path.sep)),
    ),
  );
  if (developmentSources.length > 0) {
    throw new ScriptError(
      `${sourceMapPath} lists development code: ${developmentSources.join(', ')}`,
    );
  }
}

async function buildBundle(platform: string): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  await runCommand(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ],
    { env: { ...process.env, PLANTROOM_API_URL: apiUrl } },
  );
  assertNoDevelopmentCode(sourceMapPath);
  await runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${sizeMb} MB`);
}

runScript(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const platforms = process.argv.slice(2);
  for (const platform of platforms.length > 0 ? platforms : PLATFORMS) {
    await buildBundle(platform);
  }
});
