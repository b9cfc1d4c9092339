import type { AuditEvent, AuditQuery, Page } from '@paraphe/schema';
import { DateTime } from 'luxon';
import type { RequestContext } from '../context';
import { getAuditEvents } from '../firestore/collections';
import { readPage } from '../firestore/readPage';
import { createFieldError } from '../http/parseInput';
import { readOrganisation } from '../organisations/readOrganisation';

/** The last instant whose ISO form has a four-digit year, and so sorts correctly as a string. */
const MAX_INSTANT = DateTime.utc(9999).endOf('year');

function formatInstant(dateTime: DateTime): string {
  return DateTime.min(dateTime, MAX_INSTANT).toJSDate().toISOString();
}

/** `fromDate` and `toDate` are inclusive days in the organisation's time zone. */
export async function listAuditEvents(
  { firestore }: RequestContext,
  orgId: string,
  { userId, targetId, fromDate, toDate, ...pageQuery }: AuditQuery,
): Promise<Page<AuditEvent>> {
  if (fromDate && toDate && toDate < fromDate) {
    throw createFieldError('toDate', `must not be before fromDate ${fromDate}`, toDate);
  }
  const { timeZone } = await readOrganisation(firestore, orgId);
  const parseDate = (date: string): DateTime => DateTime.fromISO(date, { zone: timeZone });

  let query = getAuditEvents(firestore).where('orgId', '==', orgId);
  if (userId) query = query.where('userId', '==', userId);
  if (targetId) query = query.where('targetId', '==', targetId);
  if (fromDate) query = query.where('at', '>=', formatInstant(parseDate(fromDate)));
  if (toDate) query = query.where('at', '<=', formatInstant(parseDate(toDate).endOf('day')));

  const scope = ['auditEvents', orgId, userId, targetId, fromDate, toDate].join('/');
  return readPage(query, { scope, sortFields: ['at'], direction: 'desc' }, pageQuery);
}
