import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CONFIG_PATH = path.resolve(__dirname, '../../.data/dispatch.json');

interface DispatchConfig {
  apiUrl: string;
  apiKey: string;
}

export function loadConfig(): DispatchConfig {
  const apiUrl = process.env.DISPATCH_API_URL;
  const apiKey = process.env.DISPATCH_API_KEY;
  if (apiUrl && apiKey) {
    return { apiUrl, apiKey };
  }
  // Mixing the two sources would send one server's key to another.
  if (apiUrl || apiKey) {
    throw new Error('DISPATCH_API_URL and DISPATCH_API_KEY must be set together');
  }
  if (!existsSync(CONFIG_PATH)) {
    throw new Error(`${CONFIG_PATH} does not exist; start "npm run dev", which writes it`);
  }
  return JSON.parse(readFileSync(CONFIG_PATH, 'utf8')) as DispatchConfig;
}
