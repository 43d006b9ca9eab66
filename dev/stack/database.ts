import { userInfo } from 'node:os';
import { Client, DatabaseError, defaults, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql://localhost/safety_alert_dev';
const UNKNOWN_DATABASE_CODE = '3D000';

// pg reads $USER, which containers often lack. The server's driver asks the operating system.
defaults.user ??= userInfo().username;

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgresql://user:password@host/database');
  }
  return getDatabaseName(databaseUrl)
    ? databaseUrl
    : replaceDatabaseName(databaseUrl, getDatabaseName(DEFAULT_DATABASE_URL));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function connectDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}); start it or set DATABASE_URL`,
      { cause: error },
    );
  }
}

export async function queryDatabase(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  const client = await connectDatabase(databaseUrl);
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof DatabaseError && cause.code === UNKNOWN_DATABASE_CODE)) throw error;
    await createDatabase(databaseUrl);
  }
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'DEFAULT';
  const sql = `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template}`;
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`;
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}
