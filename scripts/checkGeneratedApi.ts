import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'packages/core/src/api/schema.ts'];

const previousContents = GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8'));
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (filePath, index) => readFileSync(filePath, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Stale and now regenerated; review and commit: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
