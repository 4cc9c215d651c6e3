import { format } from 'date-fns/format';
import { z } from 'zod/v3';

import type { UserData } from '../engine/userData';
import { UserFacingError } from '../engine/UserFacingError';
import type { PickedFile } from '../services';
import { describeBackupProblem } from './backupProblems';
import {
  BYTES_PER_MEGABYTE,
  createDocument,
  DOCUMENT_FORMAT,
  DocumentError,
  MAX_DOCUMENT_BYTES,
  parseDocument,
  parseFields,
  serializeDocument,
} from './userDataDocument';
import { timeSchema } from './userDataSchema';

/** Fits the largest document, even after an editor has indented it by 8 spaces a level. */
const MAX_BACKUP_BYTES = 4 * MAX_DOCUMENT_BYTES;
const INDENT_WIDTH = 2;
const BYTE_ORDER_MARK = /^\uFEFF/;

const FOREIGN_FILE_MESSAGE =
  'This file isn’t a Tenki backup. Choose the .json file that Tenki exported.';

/** A backup file is the stored document plus `exportedAt`. */
export interface Backup {
  data: UserData;
  /** Device time; null for a raw export of the stored document. */
  exportedAt: number | null;
}

const formatSchema = z.object({ format: z.literal(DOCUMENT_FORMAT) });
const exportTimeSchema = z.object({ exportedAt: timeSchema.optional() });

/** Returns a name with the local date, such as `tenki-backup-2027-01-09.json`. */
export function getExportFileName(content: 'backup' | 'raw-data', exportedAt: number): string {
  return `tenki-${content}-${format(exportedAt, 'yyyy-MM-dd')}.json`;
}

export function serializeBackup(data: UserData, exportedAt: number): string {
  return `${JSON.stringify({ ...createDocument(data), exportedAt }, null, INDENT_WIDTH)}\n`;
}

function describeInvalidJson(text: string): string {
  if (text.trim() === '') return 'This file is empty.';
  if (!text.includes(DOCUMENT_FORMAT)) return FOREIGN_FILE_MESSAGE;
  return 'This backup is incomplete or damaged: it isn’t valid JSON. Copy the file again, or export a new one.';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch (cause) {
    throw new UserFacingError(describeInvalidJson(text), { cause });
  }
}

function parseBackupFields(json: unknown): Backup {
  if (!formatSchema.safeParse(json).success) throw new UserFacingError(FOREIGN_FILE_MESSAGE);
  try {
    const data = parseDocument(json);
    return { data, exportedAt: parseFields(exportTimeSchema, json).exportedAt ?? null };
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    throw new UserFacingError(describeBackupProblem(error.problem));
  }
}

/** Rejects with a `UserFacingError` that names the cause when `file` cannot be restored. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new UserFacingError(
      `This file is too large. A Tenki backup is at most ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB.`,
    );
  }
  const text = await file.readText().catch((cause: unknown) => {
    throw new UserFacingError(
      'Couldn’t read this file. Check that it is a Tenki backup and has finished downloading.',
      { cause },
    );
  });
  const backup = parseBackupFields(parseJson(text));
  // Throws for data over the storage limit, before the user is asked to confirm the restore.
  serializeDocument(backup.data);
  return backup;
}
