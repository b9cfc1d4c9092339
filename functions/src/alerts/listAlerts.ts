import type { Alert, Page, PageQuery, User } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { mapPage, readPage } from '../firestore/readPage';
import { getAlerts } from './alertStore';
import { presentAlert } from './presentAlert';

export async function listAlerts(
  { firestore }: RequestContext,
  user: User,
  pageQuery: PageQuery,
): Promise<Page<Alert>> {
  const page = await readPage(
    getAlerts(firestore, user.id),
    { scope: `alerts/${user.id}`, sortFields: ['createdAt'], direction: 'desc' },
    pageQuery,
  );
  return mapPage(page, alert => presentAlert(alert, user.locale));
}
