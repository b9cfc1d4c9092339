import type { Device, Page, PageQuery } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { getDevices } from '../firestore/collections';
import { mapPage, readPage } from '../firestore/readPage';
import { presentDevice } from './presentDevice';

export async function listDevices(
  { firestore }: RequestContext,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Device>> {
  const page = await readPage(
    getDevices(firestore, userId),
    { scope: `devices/${userId}`, sortFields: ['enrolledAt'], direction: 'desc' },
    pageQuery,
  );
  return mapPage(page, presentDevice);
}
