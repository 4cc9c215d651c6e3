import { group, sort } from 'd3-array';
import pLimit from 'p-limit';

import type { Instrument } from '../../engine/instrument';
import { SECOND_MS } from '../../engine/timeframe';
import type { UserData } from '../../engine/userData';
import { startInterval } from '../foreground';
import type { CheckContext } from './checkContext';

/** Keeps the request queues short, so that few requests outlive the deadline. */
const MAX_CONCURRENT_INSTRUMENTS_PER_SOURCE = 4;

/** Each write serialises the whole document, so the observations of this period share one write. */
const SAVE_INTERVAL_MS = 2 * SECOND_MS;

interface CheckStep<Observation> {
  /** The instruments to check, by id, each with the server time up to which it has been checked. */
  checkTimes: ReadonlyMap<string, number>;
  /** Never rejects: a failed request is a gap in the observation. */
  fetchObservation: (instrument: Instrument, checkTime: number) => Promise<Observation>;
  /** Receives the data at the time of the write, so an edit during the fetch is respected. */
  applyObservations: (data: UserData, observations: ReadonlyMap<string, Observation>) => UserData;
}

/**
 * Fetches each instrument, least recently checked first, then saves and notifies what it found.
 * Sources run side by side, so a slow one delays no other. Never rejects.
 */
export async function runCheckStep<Observation>(
  { services, userData, sendPendingNotifications }: CheckContext,
  { checkTimes, fetchObservation, applyObservations }: CheckStep<Observation>,
): Promise<void> {
  const unsavedObservations: [instrumentId: string, Observation][] = [];

  async function observeInstrument(instrument: Instrument): Promise<void> {
    const observation = await fetchObservation(instrument, checkTimes.get(instrument.id)!);
    unsavedObservations.push([instrument.id, observation]);
  }

  async function saveObservations(): Promise<void> {
    const observations = new Map(unsavedObservations.splice(0));
    await userData
      .updateData((data) => applyObservations(data, observations))
      .catch((error: unknown) => services.logError('Saving check results failed', error));
    await sendPendingNotifications();
  }

  const instruments = sort(
    userData.getData().instruments.filter(({ id }) => checkTimes.has(id)),
    ({ id }) => checkTimes.get(id),
  );
  const sourceGroups = [...group(instruments, ({ primarySource }) => primarySource).values()];

  const stopSaving = startInterval(() => void saveObservations(), SAVE_INTERVAL_MS);
  await Promise.all(
    sourceGroups.map((sourceInstruments) =>
      pLimit(MAX_CONCURRENT_INSTRUMENTS_PER_SOURCE).map(sourceInstruments, observeInstrument),
    ),
  ).finally(stopSaving);
  await saveObservations();
}
