import { execSync } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';

const OUTPUT_FILE = 'dev/dist/index.html';
const INPUT_FILES = [
  'App.tsx',
  'package.json',
  'package-lock.json',
  'dev/index.tsx',
  'dev/app.json',
];
const INPUT_DIRECTORIES = ['src', 'assets', 'dev/fakes'];

function getModifiedTimeMs(filePath: string): number {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function listPaths(directory: string): string[] {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return names.filter((name) => !name.includes('.test.')).map((name) => `${directory}/${name}`);
}

const inputPaths = [...INPUT_FILES, ...INPUT_DIRECTORIES.flatMap(listPaths)];
const exportTimeMs = getModifiedTimeMs(OUTPUT_FILE);

if (inputPaths.some((inputPath) => getModifiedTimeMs(inputPath) > exportTimeMs)) {
  const startedAt = new Date();
  execSync('expo export --platform web --no-minify --output-dir dist dev', { stdio: 'inherit' });
  // A file that changed during the export must count as newer than the output.
  utimesSync(OUTPUT_FILE, startedAt, startedAt);
}
