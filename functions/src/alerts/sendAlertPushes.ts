import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender, RequestContext } from '../context';
import { logFailure } from '../http/logFailure';
import type { AlertRecord } from './alertStore';
import { readActiveDevices } from './readActiveDevices';

/** Pushes are awaited because the platform may suspend the instance after the response. */
const PUSH_TIMEOUT_MS = 2000;

function logPushFailure(error: unknown): void {
  logFailure('push', error);
}

async function sendUserPushes(
  firestore: Firestore,
  pushSender: PushSender,
  userId: string,
  alerts: readonly AlertRecord[],
): Promise<void> {
  const devices = await readActiveDevices(firestore, userId);
  const pushTokens = devices.flatMap(
    device => (device.notificationsEnabled && device.pushToken) || [],
  );
  await Promise.all(
    pushTokens.flatMap(pushToken =>
      alerts.map(({ id: alertId, orderId, kind }) =>
        pushSender.sendPush(pushToken, { alertId, orderId, kind }).catch(logPushFailure),
      ),
    ),
  );
}

/** Pushes committed alerts. It never rejects: a push that fails or times out is only logged. */
export async function sendAlertPushes(
  { firestore, pushSender }: RequestContext,
  alerts: readonly AlertRecord[],
): Promise<void> {
  if (!pushSender) return;
  const deliveries = [...new Set(alerts.map(alert => alert.userId))].map(userId => {
    const userAlerts = alerts.filter(alert => alert.userId === userId);
    return sendUserPushes(firestore, pushSender, userId, userAlerts).catch(logPushFailure);
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`push exceeded ${PUSH_TIMEOUT_MS} ms`)),
      PUSH_TIMEOUT_MS,
    );
  });
  await Promise.race([Promise.all(deliveries), timeout]).catch(logPushFailure);
  clearTimeout(timer);
}
