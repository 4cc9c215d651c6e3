import { sort } from 'd3-array';
import { z } from 'zod/v3';

import type { UserData } from '../engine/userData';
import { UserFacingError } from '../engine/UserFacingError';
import { findIntegrityProblem, type IntegrityProblem } from './integrity';
import { userDataSchema } from './userDataSchema';

/** The `format` field, which tells a document apart from another app's JSON. */
export const DOCUMENT_FORMAT = 'tenki-user-data';

/** Increase it, and migrate in `parseDocument`, for any change that older documents would fail. */
const DOCUMENT_VERSION = 1;

export const BYTES_PER_MEGABYTE = 1_000_000;

/** Android cannot read back a value over 2 MB. */
export const MAX_DOCUMENT_BYTES = 1.5 * BYTES_PER_MEGABYTE;

export type DocumentProblem =
  | { kind: 'invalid_field'; path: (string | number)[]; message: string }
  | { kind: 'newer_version'; version: number }
  | IntegrityProblem;

export class DocumentError extends Error {
  override name = 'DocumentError';
  readonly problem: DocumentProblem;

  constructor(problem: DocumentProblem) {
    super(`Invalid user data document: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

interface UserDataDocument extends UserData {
  format: typeof DOCUMENT_FORMAT;
  version: typeof DOCUMENT_VERSION;
}

const versionSchema = z.object({ version: z.number().int().positive() });

/** Throws a `DocumentError` for the first field that `schema` rejects. */
export function parseFields<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new DocumentError({ kind: 'invalid_field', path, message });
}

function assertIntegrity(data: UserData): void {
  const problem = findIntegrityProblem(data);
  if (problem) throw new DocumentError(problem);
}

/** Validates a parsed JSON document. Throws a `DocumentError` for its first problem. */
export function parseDocument(document: unknown): UserData {
  const { version } = parseFields(versionSchema, document);
  if (version > DOCUMENT_VERSION) throw new DocumentError({ kind: 'newer_version', version });
  const data = parseFields(userDataSchema, document);
  assertIntegrity(data);
  return { ...data, instruments: sort(data.instruments, (instrument) => instrument.sortIndex) };
}

function findNewRecords<Item>(records: readonly Item[], validRecords: readonly Item[]): Item[] {
  if (records === validRecords) return [];
  const validRecordSet = new Set(validRecords);
  return records.filter((record) => !validRecordSet.has(record));
}

/**
 * Throws a `DocumentError` when `parseDocument` would reject `data`, so that such data is never
 * stored. Records that `data` shares with `validData` are not validated again.
 */
export function assertValidChange(data: UserData, validData: UserData): void {
  parseFields(userDataSchema, {
    instruments: findNewRecords(data.instruments, validData.instruments),
    alerts: findNewRecords(data.alerts, validData.alerts),
    signals: findNewRecords(data.signals, validData.signals),
    signalCursors: findNewRecords(data.signalCursors, validData.signalCursors),
    positions: findNewRecords(data.positions, validData.positions),
    settings: data.settings,
  } satisfies UserData);
  assertIntegrity(data);
}

export function createDocument(data: UserData): UserDataDocument {
  return { format: DOCUMENT_FORMAT, version: DOCUMENT_VERSION, ...data };
}

/** Throws a `UserFacingError` when the document exceeds `MAX_DOCUMENT_BYTES`. */
export function serializeDocument(data: UserData): string {
  const text = JSON.stringify(createDocument(data));
  if (new TextEncoder().encode(text).length > MAX_DOCUMENT_BYTES) {
    throw new UserFacingError(
      `Tenki can store up to ${MAX_DOCUMENT_BYTES / BYTES_PER_MEGABYTE} MB of alerts and positions, and this would be more.`,
    );
  }
  return text;
}
