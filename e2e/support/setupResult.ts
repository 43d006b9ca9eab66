/** What the global setup passes to the workers, which inherit its environment. */
interface SetupResult {
  exportDirectory: string;
  templateUrl: string;
  apiKey: string;
}

export function writeSetupResult(result: SetupResult): void {
  process.env.E2E_SETUP_RESULT = JSON.stringify(result);
}

export function readSetupResult(): SetupResult {
  const json = process.env.E2E_SETUP_RESULT;
  if (!json) throw new Error('E2E_SETUP_RESULT is unset; use e2e/playwright.config.ts');
  return JSON.parse(json);
}
