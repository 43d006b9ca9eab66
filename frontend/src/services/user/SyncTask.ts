/**
 * The jitter spreads the retries of a whole site after an outage. It is drawn once, so features
 * that failed together retry together and share one summary.
 */
const RETRY_DELAY_MS = 10_000 * (1 + Math.random());

/** Runs one refetch at a time. Requests made while it runs share one more run after it. */
export class SyncTask {
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private retryAt = Infinity;

  constructor(private readonly syncState: () => Promise<void> | undefined) {}

  /** Never rejects: a failure schedules a retry. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  async retryIfDue(): Promise<void> {
    if (Date.now() >= this.retryAt) await this.requestRun();
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested) {
      this.isRunRequested = false;
      this.retryAt = Infinity;
      try {
        await this.syncState();
      } catch {
        this.retryAt = Date.now() + RETRY_DELAY_MS;
      }
    }
    this.currentRun = null;
  }
}
