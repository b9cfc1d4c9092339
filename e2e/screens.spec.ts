import { expect, type Locator } from '@playwright/test';
import { createInstance } from 'i18next';
import { RESOURCES } from '../src/i18n/resources';
import { test } from './pages/appTest';
import { auditScreen } from './pages/auditScreen';
import { createPdfAttachment } from './support/attachments';
import { readOneTimeCode } from './support/readOneTimeCode';
import type { TestOrganisation } from './support/TestOrganisation';

const LONG_NAME = 'Société Coopérative des Transporteurs Routiers Frigorifiques du Morvan';
const LONG_AMOUNT = '9999999999999999.98';
const LONG_IBAN = 'LC55HEMM000100010012001200023015';
const FILE_NAME = 'Facture_2027_0001_transport_frigorifique_decembre_version_finale.pdf';

async function createLongData(organisation: TestOrganisation) {
  const account = await organisation.createAccount({
    label: LONG_NAME,
    bookedBalance: LONG_AMOUNT,
  });
  await organisation.createAccount({
    label: 'Zürich',
    currency: 'CHF',
    bookedBalance: `-${LONG_AMOUNT}`,
  });
  await organisation.addTransactions(account.id, [
    { label: FILE_NAME, counterparty: LONG_NAME, amount: LONG_AMOUNT },
  ]);
  const longOrder = { beneficiaryName: LONG_NAME, beneficiaryIban: LONG_IBAN, amount: LONG_AMOUNT };
  await organisation.createOrder(longOrder);
  await organisation.createOrder({ ...longOrder, currency: 'CHF' });
  const order = await organisation.createOrder({
    ...longOrder,
    beneficiaryVerification: { result: 'closeMatch', suggestedName: 'SCTR du Morvan' },
  });
  await organisation.addComment(order.id, `https://example.com/${'a'.repeat(80)}`);
  await organisation.backOffice.addAttachment(order.id, await createPdfAttachment(2, FILE_NAME));
}

for (const [locale, colorScheme] of [
  ['en', 'dark'],
  ['fr', 'light'],
] as const) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 640 } });

    test('no screen clips long data at 320 px or has a serious axe violation', async ({
      app,
      phone,
      organisation,
    }) => {
      test.slow();
      const t = await createInstance().init({
        resources: RESOURCES,
        lng: locale,
        interpolation: { defaultVariables: { biometry: 'Face ID' } },
      });
      const getButton = (key: string) => app.getButton(t(key));
      const openTab = (name: string) => app.getTab(t(`common:tabs.${name}`)).click();
      /** Audits the screen once `control` is visible, then presses `control`. */
      async function auditAndPress(name: string, control: Locator) {
        await expect(control).toBeVisible();
        await auditScreen(app.page, name);
        await control.click();
      }

      const user = await organisation.createUser({ locale });
      await organisation.createCircuit([{ approvers: [user] }]);
      await createLongData(organisation);
      await phone.launchApp();
      await app.getField(t('auth:identifier.label')).fill(user.identifier);
      await auditAndPress('identifier', getButton('common:continue'));
      await auditAndPress('keypad', getButton('auth:forgot.action'));
      await app.enterCode(user.personalCode);
      await app.getField(t('auth:enrolment.oneTimeCode')).fill(await readOneTimeCode(user));
      await auditAndPress('enrolment', getButton('auth:enrolment.submit'));
      await auditAndPress('biometrics', getButton('auth:biometrics.accept'));
      await expect(getButton('auth:notifications.accept')).toBeVisible();
      await auditAndPress('notifications', getButton('common:notNow'));

      await auditAndPress('home', app.getRow(LONG_NAME));
      await auditAndPress('account', app.getRow(FILE_NAME));
      await auditAndPress('transaction-sheet', getButton('common:close'));
      await getButton('accounts:dates.action').click();
      await auditAndPress('dates-sheet', getButton('common:close'));
      await getButton('common:back').click();

      await openTab('Approvals');
      await auditAndPress('approvals', app.getRow(t('orders:warnings.beneficiaryMismatch.chip')));
      await auditAndPress('order', app.getRow(FILE_NAME));
      await expect(app.page.frameLocator('iframe').locator('canvas').first()).toBeVisible();
      await auditAndPress('viewer', getButton('common:back'));
      await getButton('orders:comment.title').scrollIntoViewIfNeeded();
      await auditAndPress('order-end', getButton('orders:comment.title'));
      await auditAndPress('comment-sheet', getButton('common:close'));
      await getButton('orders:detail.reject').click();
      await getButton('orders:rejection.submit').click();
      await auditAndPress('rejection-sheet', getButton('common:close'));
      await getButton('common:back').click();

      await getButton('orders:selection.selectAll').click();
      await auditAndPress('selection', getButton('orders:selection.review'));
      await auditAndPress('review-sheet', getButton('orders:approval.useCode'));
      await auditScreen(app.page, 'code-sheet');
      await app.enterCode(user.personalCode);
      await auditAndPress('result-sheet', getButton('common:done'));

      await openTab('Alerts');
      await expect(app.getRow(LONG_NAME).first()).toBeVisible();
      await auditScreen(app.page, 'alerts');
      await openTab('Settings');
      await auditAndPress('settings', app.getRow(t('settings:devices.revoke')));
      await auditAndPress('revocation-sheet', getButton('common:close'));
      await phone.updateDeviceState({ isOffline: true });
      await openTab('Accounts');
      await auditScreen(app.page, 'offline');
    });
  });
}
