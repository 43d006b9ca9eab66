import { writeSetupResult } from './setupResult';
import { allocateResources, releaseResources, type StackResources } from './stackResources';
import { exportWebApp } from './webExport';
import { Backend } from '../../dev/stack/Backend';
import { ProcessGroup } from '../../dev/stack/ProcessGroup';
import { loadSampleSite } from '../../dev/stack/sampleSite';

/** Builds the web app and the template database, and returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const resources = await allocateResources();
  try {
    const apiKey = await populateTemplate(resources);
    const exportDirectory = await exportWebApp();
    writeSetupResult({ exportDirectory, templateUrl: resources.databaseUrl, apiKey });
  } catch (error) {
    await releaseResources(resources);
    throw error;
  }
  return () => releaseResources(resources);
}

/** Returns an administrator key that is valid in every copy of the template. */
async function populateTemplate(resources: StackResources): Promise<string> {
  const processes = new ProcessGroup();
  const backend = new Backend(processes, resources);
  try {
    await backend.runCommand('migrate');
    const [apiKey] = await Promise.all([backend.createAdministratorKey(), backend.startServer()]);
    await loadSampleSite(backend, apiKey);
    return apiKey;
  } finally {
    await processes.stopAll();
  }
}
