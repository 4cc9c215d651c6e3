import { nanoid } from 'nanoid/non-secure';

import * as alertEdits from '../../engine/alerts/alertEdits';
import * as events from '../../engine/alerts/events';
import type { PriceAlert } from '../../engine/userData';
import type { Stores } from '../createStores';

/** Resolves to the new alert's id. */
export async function addAlert(
  { userData, clock, permission }: Stores,
  draft: alertEdits.AlertDraft,
): Promise<string> {
  const serverTime = clock.getArmingTime();
  const alert = alertEdits.armAlert({ ...draft, id: nanoid(), createdAt: serverTime }, serverTime);
  await userData.updateData((data) => alertEdits.insertAlert(data, alert));
  void permission.requestPermission();
  return alert.id;
}

/** Also enables a disabled alert and re-arms a triggered one. */
export async function editAlert(
  { userData, clock, permission }: Stores,
  alertId: string,
  draft: alertEdits.AlertDraft,
): Promise<void> {
  await userData.updateData((data) =>
    alertEdits.editAlert(data, alertId, draft, clock.getArmingTime()),
  );
  void permission.requestPermission();
}

export function disableAlert({ userData }: Stores, alertId: string): Promise<void> {
  return userData.updateData((data) => alertEdits.disableAlert(data, alertId));
}

export function deleteAlert({ userData }: Stores, alertId: string): Promise<void> {
  return userData.updateData((data) => alertEdits.deleteAlert(data, alertId));
}

/** Puts `alert` back unchanged, so the next check also covers the time since its deletion. */
export function undoAlertDeletion({ userData }: Stores, alert: PriceAlert): Promise<void> {
  return userData.updateData((data) => alertEdits.insertAlert(data, alert));
}

export function markEventsSeen({ userData }: Stores, eventIds: readonly string[]): Promise<void> {
  return userData.updateData((data) => events.markEventsSeen(data, new Set(eventIds)));
}
