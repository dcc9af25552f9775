import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';

/** Returns the paths, from the project's root, of the files in the bundle's source map. */
function listBundledFiles(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(/^\//, ''));
}

// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeOption}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

for (const platform of PLATFORMS) {
  const files = listBundledFiles(platform);
  assert.ok(files.includes('src/start.tsx'), `The ${platform} source map lacks src/start.tsx`);
  const forbiddenFiles = files.filter((file) => /^(dev|test|server)\//.test(file));
  assert.deepEqual(forbiddenFiles, [], `The ${platform} bundle contains ${forbiddenFiles}`);
  console.log(`${platform}: ${files.length} files, none from dev/, test/ or server/`);
}
