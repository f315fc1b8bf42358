import { z } from 'zod';

/**
 * A backup is gzipped lines of JSON: the header, then batches of rows, then the SHA-256 of all the
 * lines before it. A change to this layout takes a new version; a change to the tables does not.
 */
export const FORMAT = { format: 'service-tracking-backup', version: 1 } as const;

export const headerSchema = z.object({
  format: z.literal(FORMAT.format),
  version: z.number(),
  createdAt: z.string(),
  /** The journal's time stamp of the last migration that the tables had been through. */
  migration: z.number(),
  keyFingerprint: z.string(),
});
export type Header = z.infer<typeof headerSchema>;

export interface Batch {
  table: string;
  columns: string[];
  /** Each value in PostgreSQL's own text form, which loses nothing. */
  rows: (string | null)[][];
}

export function checksumLine(sha256: string): string {
  return `${JSON.stringify({ sha256 })}\n`;
}

/** The number of rows, by table. Empty tables are left out. */
export type RowCounts = Record<string, number>;

export function countRows(counts: RowCounts, { table, rows }: Batch): void {
  counts[table] = (counts[table] ?? 0) + rows.length;
}
