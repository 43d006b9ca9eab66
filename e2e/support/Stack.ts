import type { Client, QueryResultRow } from 'pg';

import { ApiClient } from './ApiClient';
import type { StackResources } from './stackResources';
import { Backend } from '../../dev/stack/Backend';
import { buildLoopbackUrl } from '../../dev/stack/httpServers';
import { ProcessGroup } from '../../dev/stack/ProcessGroup';

interface Mail {
  recipients: string[];
  subject: string;
  body: string;
}

/** One test's access to the servers of its Playwright worker. */
export class Stack {
  readonly apiUrl: string;
  readonly webUrl: string;
  readonly issuer: string;
  /** A client without credentials. */
  readonly anonymousClient: ApiClient;
  private readonly workerProcesses = new ProcessGroup();

  constructor(
    private readonly resources: StackResources,
    private readonly database: Client,
  ) {
    this.apiUrl = resources.publicUrl;
    this.webUrl = buildLoopbackUrl(resources.webPort);
    this.issuer = resources.issuer;
    this.anonymousClient = new ApiClient(this.apiUrl);
  }

  /** Moves the server's clock, but not the browser's, and runs the jobs that become due. */
  async advanceClock(seconds: number): Promise<Date> {
    const { now } = await this.anonymousClient.post<{ now: string }>('/dev/clock/advance', {
      seconds,
    });
    return new Date(now);
  }

  /** Mail arrives only after `startWorker`. */
  async listMails(): Promise<Mail[]> {
    return (await this.anonymousClient.get<{ items: Mail[] }>('/dev/mail')).items;
  }

  async queryDatabase<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    return (await this.database.query<Row>(sql, values)).rows;
  }

  /** Starts the delivery worker for the rest of this test. Poll for what it delivers. */
  startWorker(): Promise<void> {
    return new Backend(this.workerProcesses, this.resources).startWorker();
  }

  stopWorker(): Promise<void> {
    return this.workerProcesses.stopAll();
  }
}
