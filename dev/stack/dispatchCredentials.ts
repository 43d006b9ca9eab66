import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Backend } from './Backend';

/** Writes the file that `npm run dispatch` reads, and returns its administrator key. */
export async function writeDispatchCredentials(backend: Backend): Promise<string> {
  const file = path.join(backend.options.dataDirectory, 'dispatch.json');
  const apiUrl = backend.localUrl;
  const apiKey = (await readValidKey(file, apiUrl)) ?? (await backend.createAdministratorKey());
  await writeFile(file, JSON.stringify({ apiUrl, apiKey }), { mode: 0o600 });
  return apiKey;
}

async function readValidKey(file: string, apiUrl: string): Promise<string | null> {
  if (!existsSync(file)) return null;
  const { apiKey }: { apiKey: string } = JSON.parse(await readFile(file, 'utf8'));
  const response = await fetch(`${apiUrl}/console/users?limit=1`, {
    headers: { Authorization: `Bearer ${apiKey}` },
  });
  return response.ok ? apiKey : null;
}
