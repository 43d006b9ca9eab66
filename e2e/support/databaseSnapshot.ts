import { expect } from '@playwright/test';
import type { Client } from 'pg';

const RESTORE_TIMEOUT_MS = 10_000;

/**
 * Copies every table, and returns a function that restores the copies. Unlike recreating the
 * database, restoring keeps the server's connections open.
 */
export async function createSnapshot(client: Client): Promise<() => Promise<void>> {
  const { rows: tables } = await client.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  await client.query('CREATE SCHEMA snapshot');
  const insertions: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await client.query(`CREATE TABLE snapshot.${name} AS TABLE ${name}`);
    if (rowCount)
      insertions.push(`INSERT INTO ${name} OVERRIDING SYSTEM VALUE TABLE snapshot.${name}`);
  }
  const deletions = tables.map(({ name }) => `DELETE FROM ${name}`);
  const sql = `${combineStatements(deletions)}; ${combineStatements(insertions)}`;

  // The server keeps running, so the transaction can conflict with a job or a late request.
  return () => expect(() => client.query(sql)).toPass({ timeout: RESTORE_TIMEOUT_MS });
}

/** Foreign keys are checked at the end of a statement, so the order of tables is irrelevant. */
function combineStatements(statements: string[]): string {
  const expressions = statements.map((statement, index) => `step_${index} AS (${statement})`);
  return `WITH ${expressions.join(', ')} SELECT 1`;
}
