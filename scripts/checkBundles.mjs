// Fails if a production bundle in dist/, exported with --source-maps, holds development or test code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|e2e|src\/testing)\/|\/react-native-web\//;

const mapPaths = readdirSync('dist', { recursive: true })
  .filter((fileName) => fileName.endsWith('.map'))
  .map((fileName) => path.join('dist', fileName));
if (mapPaths.length === 0) throw new Error('dist/ holds no source maps; export with --source-maps.');

for (const mapPath of mapPaths) {
  const bundlePath = mapPath.replace(/\.map$/, '');
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`${bundlePath} includes ${forbiddenSources.join(', ')}`);
  console.log(`${bundlePath}: ${sources.length} modules, ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB`);
}
