/** Exports the production entry point for both platforms, and checks each bundle's size and sources. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { prepareExpoCommand } from '../stack/expo';
import { ROOT_DIRECTORY } from '../stack/paths';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTE_COUNT = 6_500_000;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/bundles');
const PRODUCTION_ENTRY_POINT = '/frontend/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|frontend\/tests|node_modules\/react-native-web)\//;

function exportBundles(): void {
  const options = [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps=external',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ];
  const { file, args, environment } = prepareExpoCommand(
    'export',
    options,
    { EXPO_PUBLIC_API_URL: 'https://safety.example.com' },
    'frontend',
  );
  execFileSync(file, args, { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment } });
}

function listProblems(platform: string): string[] {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  console.log(
    `${platform}: ${byteCount.toLocaleString('en')} bytes from ${sources.length} sources`,
  );

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  // Proves that source paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.includes(PRODUCTION_ENTRY_POINT)) problems.push(`lacks ${PRODUCTION_ENTRY_POINT}`);
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) problems.push(`exceeds ${MAX_BUNDLE_BYTE_COUNT} bytes`);
  return problems.map((problem) => `error: the ${platform} bundle ${problem}`);
}

exportBundles();
for (const problem of PLATFORMS.flatMap(listProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
