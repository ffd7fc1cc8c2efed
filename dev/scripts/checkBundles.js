// Exports the Android and iOS bundles, and fails if one contains a module from dev/ or test/.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('./processes');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths) {
  const byteCount = [...new Set(relativePaths)].reduce(
    (sum, relativePath) => sum + fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://aangan.example', ...process.env },
    stdio: 'inherit',
  },
);

for (const [platform, { bundle, assets }] of Object.entries(
  readOutputJson('metadata.json').fileMetadata,
)) {
  const { sources } = readOutputJson(`${bundle}.map`);
  // Confirms the path format on which the next check depends.
  if (!sources.includes('/src/registerApp.js')) {
    throw new Error(`${platform} source map does not list /src/registerApp.js`);
  }
  const forbiddenSources = sources.filter((source) => /^\/(dev|test)\/|\.test\.js$/.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const assetPaths = assets.map((asset) => asset.path);
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`,
  );
}
