import type { AdminOrder } from '@paraphe/schema';
import { test as baseTest } from '../support/fixtures';
import type { TestUser } from '../support/TestOrganisation';
import { AppPage } from './AppPage';

interface AppFixtures {
  app: AppPage;
  /** Alice Martin, the only approver of a one-signature circuit. */
  approver: TestUser;
  /** €1,250.00 to Transports Morvan, awaiting `approver`. */
  order: AdminOrder;
}

export const test = baseTest.extend<AppFixtures>({
  app: ({ page }, use) => use(new AppPage(page)),
  async approver({ organisation }, use) {
    const approver = await organisation.createUser();
    await organisation.createCircuit([{ approvers: [approver] }]);
    await use(approver);
  },
  async order({ organisation, approver: _approver }, use) {
    await use(await organisation.createOrder());
  },
});
