import { compareValues } from '../numbers';
import type { AlertDirection, PriceAlert, UserData } from '../userData';
import { UserFacingError } from '../UserFacingError';
import { findInstrument } from '../watchlist';

/** The fields that the user chooses. */
export type AlertDraft = Pick<PriceAlert, 'instrumentId' | 'direction' | 'target'>;

/** A target equal to `lastPrice` is `above`. */
export function getAlertDirection(target: number, lastPrice: number): AlertDirection {
  return compareValues(target, lastPrice) >= 0 ? 'above' : 'below';
}

export function findAlert(data: UserData, alertId: string): PriceAlert | null {
  return data.alerts.find(({ id }) => id === alertId) ?? null;
}

/** Returns the active alert that has the instrument and target of `draft`. */
export function findDuplicateAlert(data: UserData, draft: AlertDraft): PriceAlert | null {
  const isDuplicate = ({ state, instrumentId, target }: PriceAlert): boolean =>
    state === 'active' &&
    instrumentId === draft.instrumentId &&
    compareValues(target, draft.target) === 0;
  return data.alerts.find(isDuplicate) ?? null;
}

/** Returns an active alert that only prices from `serverTime` on can trigger. */
export function armAlert(
  alert: AlertDraft & Pick<PriceAlert, 'id' | 'createdAt'>,
  serverTime: number,
): PriceAlert {
  return {
    ...alert,
    state: 'active',
    armedAt: serverTime,
    checkedThrough: serverTime,
    triggeredAt: null,
    triggerPrice: null,
    notified: true,
    seen: true,
  };
}

/** Throws a `UserFacingError` for a missing instrument, and for a duplicate of an active alert. */
export function insertAlert(data: UserData, alert: PriceAlert): UserData {
  if (!findInstrument(data, alert.instrumentId)) {
    throw new UserFacingError(`${alert.instrumentId} is no longer in your list.`);
  }
  if (alert.state === 'active' && findDuplicateAlert(data, alert)) {
    throw new UserFacingError(`${alert.instrumentId} already has an alert at this price.`);
  }
  return { ...data, alerts: [...data.alerts, alert] };
}

export function deleteAlert(data: UserData, alertId: string): UserData {
  return { ...data, alerts: data.alerts.filter(({ id }) => id !== alertId) };
}

/** Applies `draft` and re-arms the alert, whatever its state. Throws like `insertAlert`. */
export function editAlert(
  data: UserData,
  alertId: string,
  draft: AlertDraft,
  serverTime: number,
): UserData {
  const alert = findAlert(data, alertId);
  if (!alert) throw new UserFacingError('This alert has been deleted.');
  return insertAlert(deleteAlert(data, alertId), armAlert({ ...alert, ...draft }, serverTime));
}

/** An alert that has already triggered keeps its state, so that its event is not lost. */
export function disableAlert(data: UserData, alertId: string): UserData {
  const alerts = data.alerts.map((alert): PriceAlert =>
    alert.id === alertId && alert.state === 'active' ? { ...alert, state: 'disabled' } : alert,
  );
  return { ...data, alerts };
}
