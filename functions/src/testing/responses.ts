import { requireSuccess, type TestClient, type TestResponse } from './createTestClient';

/** `200`, or the status and error code, such as `423 locked`. */
export async function getOutcome(pendingResponse: TestResponse | Promise<TestResponse>) {
  const { status, body } = await pendingResponse;
  return status === 200 ? '200' : `${status} ${body.code}`;
}

/** Sends `requestCount` requests at once and counts the responses by outcome. */
export async function countParallelOutcomes(
  requestCount: number,
  sendRequest: (index: number) => Promise<TestResponse>,
) {
  const counts: Record<string, number> = {};
  const requests = Array.from({ length: requestCount }, (_, index) =>
    getOutcome(sendRequest(index)),
  );
  for (const outcome of await Promise.all(requests)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Follows nextCursor from `path`, which has a query string, and returns each page's items. */
export async function readAllPages(client: TestClient, path: string) {
  let page = await requireSuccess(client.get(path));
  const pages = [page.items];
  while (page.nextCursor !== null && pages.length < 100) {
    page = await requireSuccess(client.get(`${path}&cursor=${page.nextCursor}`));
    pages.push(page.items);
  }
  return pages;
}
