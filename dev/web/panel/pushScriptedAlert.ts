import type { PushMessage } from '@paraphe/schema';
import { sendRequest } from '../../clients/sendRequest';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { pageSettings } from '../pageSettings';
import { createSeedBackOffice } from './panelClients';

const pushedAlertIds = new Set<string>();

/** Pushes the enrolled user's newest alert that the panel has not pushed: the app presents each once. */
export async function pushScriptedAlert(device: SimulatedDevice): Promise<string> {
  const enrolment = await device.credentialStore.getItem('enrolment');
  const { pushToken, notificationPermission } = device.store.getState();
  if (!enrolment || !pushToken || notificationPermission !== 'granted') {
    throw new Error('Enrol this phone and allow notifications first.');
  }
  const alerts = await (await createSeedBackOffice()).listAlerts(JSON.parse(enrolment).userId);
  const alert = alerts.find(({ id }) => !pushedAlertIds.has(id));
  if (!alert) throw new Error('This user has no alert left to push.');

  const message: PushMessage = { alertId: alert.id, orderId: alert.orderId, kind: alert.kind };
  await sendRequest('POST', `${pageSettings.pushUrl}/${pushToken}`, message);
  pushedAlertIds.add(alert.id);
  return `Pushed: ${alert.message}`;
}
