import type { TestApp } from './app';

/** Names the tables, secrets and exported files that hold anything. */
export function listStoredData({ ports: { database, secretStore, fileExporter } }: TestApp): string[] {
  const filledTableNames = database
    .execute<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({ name }) => name)
    .filter((name) => database.execute(`SELECT 1 FROM ${name} LIMIT 1`).length > 0);
  return [...filledTableNames, ...secretStore.secrets.keys(), ...fileExporter.contentByFileName.keys()];
}
