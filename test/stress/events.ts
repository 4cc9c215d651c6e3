import { getAlertDirection } from '../../src/engine/alerts/alertEdits';
import { EXCHANGE_IDS } from '../../src/engine/instrument';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, TIMEFRAMES } from '../../src/engine/timeframe';
import { editAlert } from '../../src/state/actions/alertActions';
import {
  addInstrument,
  deleteInstrument,
  setFavourite,
  setPrimarySource,
} from '../../src/state/actions/instrumentActions';
import { runBackgroundChecks } from '../../src/state/checks/runBackgroundChecks';
import type { Random } from '../support/random';
import { FAULTS } from './FaultyExchange';
import { getCurrentPrice } from './prices';
import type { SimulatedDevice } from './SimulatedDevice';
import { DELETABLE_INSTRUMENTS } from './userRecords';

/** A user action updates `expectedRecords` only after the app has reported success. */
export type SimulationEvent = (device: SimulatedDevice, random: Random) => void | Promise<void>;

const failExchange: SimulationEvent = ({ exchanges }, random) => {
  random.drawItem(exchanges).fault = random.drawItem([...FAULTS, 'rate_limit', 'rate_limit']);
};

const setConnectivity: SimulationEvent = ({ exchanges }, random) => {
  const fault = random.drawItem(['network', null, null, null] as const);
  for (const exchange of exchanges) exchange.fault = fault;
};

const setStorageHealth: SimulationEvent = ({ services }, random) => {
  services.storage.isWriteFailing = random.drawItem([true, false, false, false]);
};

const changeClock: SimulationEvent = (device, random) => {
  const errorMs = random.drawItem([0, 0, 2 * MINUTE_MS, HOUR_MS, 2 * DAY_MS]);
  device.setClockError(errorMs * random.drawItem([1, -1]));
};

const runBackgroundTask: SimulationEvent = ({ services, stores }) => {
  services.appLifecycle.setForeground(false);
  void runBackgroundChecks(stores);
};

const refreshMarkets: SimulationEvent = ({ services, stores }) => {
  services.appLifecycle.setForeground(true);
  void stores.poller.refreshAll();
};

const openChart: SimulationEvent = ({ services, stores }, random) => {
  services.appLifecycle.setForeground(true);
  const { id } = random.drawItem(stores.userData.getData().instruments);
  const closeChart = stores.poller.watchSeries({
    instrumentIds: [id],
    timeframes: TIMEFRAMES,
    priority: 'interactive',
  });
  setTimeout(closeChart, random.drawInteger(SECOND_MS, 3 * MINUTE_MS));
};

const rearmAlert: SimulationEvent = async ({ stores, expectedRecords }, random) => {
  const { id, instrumentId } = random.drawItem(stores.userData.getData().alerts);
  const price = getCurrentPrice(instrumentId);
  const target = price + random.drawInteger(-300, 300) / 100;
  const draft = { instrumentId, direction: getAlertDirection(target, price), target };
  await editAlert(stores, id, draft);
  expectedRecords[id] = draft;
};

const changeFavourite: SimulationEvent = async ({ stores, expectedRecords }, random) => {
  const { id } = random.drawItem(stores.userData.getData().instruments);
  const isFavourite = random.drawItem([true, false, false]);
  await setFavourite(stores, id, isFavourite);
  expectedRecords[id] = { ...expectedRecords[id], isFavourite };
};

const changeSource: SimulationEvent = async ({ stores, expectedRecords }, random) => {
  const { id } = random.drawItem(stores.userData.getData().instruments);
  const primarySource = random.drawItem(EXCHANGE_IDS);
  await setPrimarySource(stores, id, primarySource);
  expectedRecords[id] = { ...expectedRecords[id], primarySource };
};

const replaceInstrument: SimulationEvent = async ({ stores, expectedRecords }, random) => {
  const instrument = random.drawItem(DELETABLE_INSTRUMENTS);
  await deleteInstrument(stores, instrument.id);
  delete expectedRecords[instrument.id];
  await addInstrument(stores, instrument);
  expectedRecords[instrument.id] = { primarySource: instrument.primarySource, isFavourite: false };
};

/** An event that is listed more than once is drawn more often. */
export const EVENTS_WITHOUT_RESTART: readonly SimulationEvent[] = [
  failExchange,
  failExchange,
  failExchange,
  setConnectivity,
  setStorageHealth,
  changeClock,
  runBackgroundTask,
  refreshMarkets,
  openChart,
  rearmAlert,
  rearmAlert,
  changeFavourite,
  changeSource,
  replaceInstrument,
];

export const ALL_EVENTS: readonly SimulationEvent[] = [
  ...EVENTS_WITHOUT_RESTART,
  (device) => device.restartApp(),
];
