import type { Profile } from '@paraphe/schema';
import type { Query } from 'firebase-admin/firestore';
import type { SessionCaller } from '../auth/sessionRoute';
import type { RequestContext } from '../context';
import { buildListQuery } from '../orders/listOrders';
import { getCalendarDate, getEndOfDay } from '../orders/rules/calendar';
import { getAlerts } from './alertStore';

type ProfileCounts = Pick<
  Profile,
  'currentDate' | 'toSignCount' | 'expiringTodayCount' | 'unreadAlertCount' | 'latestAlertAt'
>;

const VIEWER_COUNTS = {
  toSignCount: 0,
  expiringTodayCount: 0,
  unreadAlertCount: 0,
  latestAlertAt: null,
};

async function countResults<Data>(query: Query<Data>): Promise<number> {
  return (await query.count().get()).data().count;
}

/** The app polls this, so it is one round of parallel queries: three counts and one alert. */
export async function readProfileCounts(
  { firestore, clock }: RequestContext,
  { user, organisation: { timeZone } }: SessionCaller,
): Promise<ProfileCounts> {
  const now = clock.getCurrentTime();
  const currentDate = getCalendarDate(now, timeZone);
  if (user.role !== 'approver') return { currentDate, ...VIEWER_COUNTS };

  const toSign = buildListQuery(firestore, user, 'toSign', now);
  const alerts = getAlerts(firestore, user.id);
  const [toSignCount, expiringTodayCount, unreadAlertCount, latestAlerts] = await Promise.all([
    countResults(toSign),
    countResults(toSign.where('expiresAt', '<=', getEndOfDay(currentDate, timeZone).toISOString())),
    countResults(alerts.where('read', '==', false)),
    alerts.orderBy('createdAt', 'desc').limit(1).get(),
  ]);
  const latestAlertAt = latestAlerts.docs[0]?.data().createdAt ?? null;
  return { currentDate, toSignCount, expiringTodayCount, unreadAlertCount, latestAlertAt };
}
