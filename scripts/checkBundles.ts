import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|src\/testing|node_modules\/react-native-web)\//;
const APP_SOURCE = /^\/?src\/bootstrap\//;

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // React Native ships the Hermes compiler for Linux on x64 only.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  execFileSync(
    'expo',
    [
      'export',
      ...platformOptions,
      ...bytecodeOptions,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { stdio: 'inherit', env: { ...process.env, API_URL: 'https://platemark.example' } },
  );
}

function readSourcePaths(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

function checkSourcePaths(platform: string, sourcePaths: string[]): void {
  if (!sourcePaths.some((sourcePath) => APP_SOURCE.test(sourcePath))) {
    throw new Error(`the ${platform} source map has no path that matches ${APP_SOURCE}`);
  }
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'platemark-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    checkSourcePaths(platform, readSourcePaths(outputDirectory, platform));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
