// Fails if an exported phone bundle contains development code or exceeds the size limit.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_SIZE_MEGABYTES = 7;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|server|e2e|__tests__)\/|node_modules\/react-native-web\//;

for (const platform of ['ios', 'android']) {
  const outputDirectory = join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(outputDirectory).find((name) => name.endsWith('.map')) ?? '';
  const sourceMapPath = join(outputDirectory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`${sourceMapPath} does not list src/App.tsx relative to the project root`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const sizeMegabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1_000_000;
  if (sizeMegabytes > MAX_SIZE_MEGABYTES) {
    throw new Error(
      `The ${platform} bundle has ${sizeMegabytes.toFixed(2)} MB; the limit is ${MAX_SIZE_MEGABYTES} MB`,
    );
  }
  console.log(
    `${platform}: ${sizeMegabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
