import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|e2e|server)\//;

/** Throws unless the export has a Hermes bundle for `platform`, built from production code only. */
function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} has no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    throw new Error(`The paths in ${bundlePath}.map are not relative to the project root`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${statSync(bundlePath).size} bytes, ${sources.length} modules`);
}

const outputDirectory = process.argv[2];
if (!outputDirectory) throw new Error('Usage: checkBundles.ts OUTPUT_DIRECTORY');
for (const platform of ['ios', 'android']) checkBundle(outputDirectory, platform);
