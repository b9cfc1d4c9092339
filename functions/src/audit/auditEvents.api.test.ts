import {
  createTestOrganisation,
  createTestUser,
  updateTestOrganisation,
} from '../testing/factories';
import { enrolTestDevice } from '../testing/createTestSession';
import { readAuditEvents } from '../testing/inspectServer';
import { readAllPages } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();

test.each([
  ['Pacific/Kiritimati', '2030-03-31T00:00+14:00', 24],
  ['Pacific/Honolulu', '2030-03-31T00:00-10:00', 24],
  ['Europe/Paris', '2030-03-31T00:00+01:00', 23],
])('fromDate and toDate cover the whole day in %s', async (timeZone, startOfDay, hourCount) => {
  server.clock.setTime('2030-01-01');
  const { id } = await createTestOrganisation(server, { timeZone });
  const dayMs = hourCount * 3_600_000;
  const instants = [-1, 0, dayMs - 1, dayMs].map(offsetMs =>
    new Date(Date.parse(startOfDay) + offsetMs).toISOString(),
  );
  for (const instant of instants) {
    server.clock.setTime(instant);
    await updateTestOrganisation(server, id, { name: instant });
  }

  const events = await readAuditEvents(server, id, {
    fromDate: '2030-03-31',
    toDate: '2030-03-31',
  });

  expect(events.map(event => event.at)).toEqual(instants.slice(1, 3));
  expect(
    await readAuditEvents(server, id, { fromDate: '0000-01-01', toDate: '9999-12-31' }),
  ).toHaveLength(5);
});

test('pages newest first within one millisecond, and combines userId with targetId', async () => {
  const { id: orgId } = await createTestOrganisation(server);
  const { user, device } = await enrolTestDevice(server, await createTestUser(server, orgId));

  const pages = await readAllPages(server.admin, `/organisations/${orgId}/audit-events?limit=4`);

  expect(pages.map(page => page.map(event => event.action))).toEqual([
    ['device.enrolled', 'session.ended', 'signIn.succeeded', 'enrolment.codeSent'],
    ['signIn.succeeded', 'user.created', 'organisation.created'],
  ]);
  expect(
    await readAuditEvents(server, orgId, { userId: user.id, targetId: device.id }),
  ).toMatchObject([{ action: 'device.enrolled' }]);
});
