import express, { type Express } from 'express';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { prepareExpoCommand } from '../../dev/stack/expo';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { ProcessGroup } from '../../dev/stack/ProcessGroup';

const EXPORTS_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/web');
const IGNORED_NAMES = ['node_modules', '.expo', '__pycache__'];
const IGNORED_PATH_PATTERN =
  /^(frontend|dev)\/(ios|android|dist|tests|server|stack|identity-provider)$/;

/** Returns the directory of dev/'s web build, which is reused until one of its inputs changes. */
export async function exportWebApp(): Promise<string> {
  const outputDirectory = path.join(EXPORTS_DIRECTORY, hashInputs());
  if (existsSync(outputDirectory)) return outputDirectory;

  // An interrupted or concurrent run must not leave a partial export under the final name.
  const partialDirectory = `${outputDirectory}.${process.pid}`;
  await new ProcessGroup().runCommand(
    prepareExpoCommand('export', ['--platform=web', `--output-dir=${partialDirectory}`]),
  );
  if (existsSync(outputDirectory)) rmSync(partialDirectory, { recursive: true });
  else renameSync(partialDirectory, outputDirectory);
  return outputDirectory;
}

export function createStaticApp(exportDirectory: string): Express {
  return express()
    .use(express.static(exportDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: exportDirectory }));
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...listInputs('frontend'), ...listInputs('dev')]) {
    hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

function listInputs(directory: string): string[] {
  const entries = readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true });
  return entries.flatMap((entry) => {
    const entryPath = `${directory}/${entry.name}`;
    if (IGNORED_NAMES.includes(entry.name) || IGNORED_PATH_PATTERN.test(entryPath)) return [];
    return entry.isDirectory() ? listInputs(entryPath) : [entryPath];
  });
}
