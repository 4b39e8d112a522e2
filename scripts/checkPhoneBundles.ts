/** Exports the Android and iOS bundles, and fails if either holds a file from dev/ or test/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_FILE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

// The Hermes compiler ships no build for Linux on Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformOptions, '--source-maps', ...bytecodeOptions], {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (mapName === undefined) throw new Error(`${directory} has no source map`);
  const mapPath = join(directory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));

  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`${mapPath} does not list src/App.tsx relative to the project root`);
  }
  const developmentFiles = sources.filter((source) => DEVELOPMENT_FILE_PATTERN.test(source));
  if (developmentFiles.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development files: ${developmentFiles.join(', ')}`,
    );
  }
  const sizeMb = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} files, none from dev/`);
}
