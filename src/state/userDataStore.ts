import pLimit from 'p-limit';

import { EMPTY_USER_DATA, type UserData } from '../engine/userData';
import { UserFacingError } from '../engine/UserFacingError';
import type { Services } from '../services';
import { USER_DATA_KEY } from '../storage/keys';
import {
  assertValidChange,
  DocumentError,
  parseDocument,
  serializeDocument,
} from '../storage/userDataDocument';
import { createStore, type ReadableStore } from './store';

export interface LoadFailure {
  kind: 'unreadable' | 'invalid' | 'newer_version';
  /** The stored document; null when storage could not be read. */
  rawText: string | null;
}

/** `data` is empty unless `status` is `ready`. */
type UserDataState = { data: UserData } & (
  | { status: 'loading' }
  | { status: 'ready'; isFreshInstall: boolean }
  | { status: 'failed'; failure: LoadFailure }
);

export interface UserDataStore extends ReadableStore<UserDataState> {
  getData: () => UserData;
  /** Reads the stored document. Never rejects: a failure becomes the `failed` status. */
  loadData: () => Promise<void>;
  /**
   * Queues a write. `transform` receives the latest data when its turn comes, and the state changes
   * only after storage has accepted the result. Returning the same object writes nothing.
   */
  updateData: (transform: (data: UserData) => UserData) => Promise<void>;
  /** Overwrites the document, also after a failed load. */
  replaceData: (data: UserData) => Promise<void>;
}

function classifyFailure(error: unknown, rawText: string | null): LoadFailure {
  if (rawText === null) return { kind: 'unreadable', rawText };
  const isNewer = error instanceof DocumentError && error.problem.kind === 'newer_version';
  return { kind: isNewer ? 'newer_version' : 'invalid', rawText };
}

export function createUserDataStore({
  storage,
  logError,
}: Pick<Services, 'storage' | 'logError'>): UserDataStore {
  const { getState, setState, subscribe } = createStore<UserDataState>({
    status: 'loading',
    data: EMPTY_USER_DATA,
  });
  const runExclusively = pLimit(1);

  async function readDocument(): Promise<UserDataState> {
    let rawText: string | null = null;
    try {
      rawText = await storage.getItem(USER_DATA_KEY);
      const data = rawText === null ? EMPTY_USER_DATA : parseDocument(JSON.parse(rawText));
      return { status: 'ready', isFreshInstall: rawText === null, data };
    } catch (error) {
      logError(`User data load failed for key=${USER_DATA_KEY}`, error);
      return { status: 'failed', failure: classifyFailure(error, rawText), data: EMPTY_USER_DATA };
    }
  }

  async function writeDocument(data: UserData): Promise<void> {
    assertValidChange(data, getState().data);
    await storage.setItem(USER_DATA_KEY, serializeDocument(data)).catch((cause: unknown) => {
      throw new UserFacingError(
        'Couldn’t save. Check that this device has free space, then try again.',
        { cause },
      );
    });
    setState({ status: 'ready', isFreshInstall: false, data });
  }

  async function applyTransform(transform: (data: UserData) => UserData): Promise<void> {
    const { status, data } = getState();
    if (status !== 'ready') throw new Error(`updateData requires status=ready, got ${status}`);
    const nextData = transform(data);
    if (nextData !== data) await writeDocument(nextData);
  }

  return {
    getState,
    subscribe,
    getData: () => getState().data,
    loadData: () => runExclusively(async () => setState(await readDocument())),
    updateData: (transform) => runExclusively(applyTransform, transform),
    replaceData: (data) => runExclusively(writeDocument, data),
  };
}
