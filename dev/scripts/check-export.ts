// Exports the production app for both phones, and fails when a bundle holds a file of dev/.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|bench)\//;
const EXPECTED_SOURCE = 'lib/platform/native/createNativeAdapters.ts';

function listBundledSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

// Hermes has no bytecode compiler for Linux on Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
execSync(`npx expo export --source-maps ${bytecodeOption}`, {
  stdio: 'inherit',
  env: { KINDOSE_SERVER_URL: 'https://kindose.example.com', ...process.env },
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  // Without this, a change in how source maps name files would make the check pass unseen.
  if (!sources.includes(`/${EXPECTED_SOURCE}`)) {
    throw new Error(`the ${platform} source map does not list /${EXPECTED_SOURCE}`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`the ${platform} bundle holds ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}
