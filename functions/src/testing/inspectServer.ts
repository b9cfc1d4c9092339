import type { AuditEvent } from '@paraphe/schema';
import { requireSuccess } from './createTestClient';
import { getEmulatorSettings } from './emulators';
import type { TestServer } from './startTestServer';

/** Every stored document, with its update time. Two dumps are equal when nothing was written. */
export async function dumpDatabase({ projectId }: TestServer) {
  const response = await fetch(
    `http://${getEmulatorSettings().firestoreHost}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  const results = (await response.json()) as { document: { name: string } }[];
  return Object.fromEntries(
    results.map(({ document }) => [document.name.split('/documents/')[1], document]),
  );
}

/** The latest 100 matching events, oldest first. */
export async function readAuditEvents(
  server: TestServer,
  orgId: string,
  filters: Record<string, string> = {},
): Promise<AuditEvent[]> {
  const query = new URLSearchParams({ limit: '100', ...filters });
  const { items } = await requireSuccess(
    server.admin.get(`/organisations/${orgId}/audit-events?${query}`),
  );
  return items.reverse();
}
