import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/shared/api/generated/endpoints.ts',
  'src/shared/api/generated/endpoints.schemas.ts',
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run generate:api', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Regenerated from the route schemas; commit these files: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
