import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Backend } from './Backend';
import { queryDatabase } from './database';
import { ROOT_DIRECTORY } from './paths';
import site from '../site/site.json';

const SITE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/site');
const PLAN_DIRECTORY = path.join(SITE_DIRECTORY, 'plans');
/** Each file is named after its import kind. */
const IMPORT_FILES = [
  'contacts.csv',
  'map-points.csv',
  'site-plan.geojson',
  'resources.csv',
  'roster.csv',
];

/** True without a site, and after an interrupted `loadSampleSite`, which imports plans last. */
export async function needsSampleSite(databaseUrl: string): Promise<boolean> {
  const rows = await queryDatabase(
    databaseUrl,
    'SELECT 1 FROM site WHERE name IS NULL OR (name = $1 AND NOT EXISTS (SELECT 1 FROM plans))',
    [site.name],
  );
  return rows.length > 0;
}

/** Loads dev/site as an administrator would load a real site. The server must be running. */
export async function loadSampleSite(
  backend: Pick<Backend, 'localUrl' | 'runCommand'>,
  apiKey: string,
): Promise<void> {
  const response = await fetch(`${backend.localUrl}/console/site`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(site),
  });
  if (!response.ok) {
    throw new Error(`PUT /console/site returned ${response.status}: ${await response.text()}`);
  }

  await Promise.all(
    IMPORT_FILES.map((file) =>
      backend.runCommand('import', path.parse(file).name, path.join(SITE_DIRECTORY, file)),
    ),
  );
  const planPaths = (await readdir(PLAN_DIRECTORY))
    .filter((file) => file.endsWith('.md'))
    .map((file) => path.join(PLAN_DIRECTORY, file));
  await backend.runCommand('import', 'plans', ...planPaths);
}
