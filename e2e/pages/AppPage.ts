import { expect, type Page } from '@playwright/test';
import { readOneTimeCode } from '../support/readOneTimeCode';
import type { TestUser } from '../support/TestOrganisation';

type Name = string | RegExp;

/** Operates the app as a user does, through visible text and accessible names. */
export class AppPage {
  constructor(readonly page: Page) {}

  get sheet() {
    return this.page.getByRole('dialog');
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row's accessible name is its whole text. */
  getRow(text: Name) {
    return this.page.getByRole('button', { name: text });
  }

  getTab(name: Name) {
    return this.page.getByRole('tab', { name });
  }

  getGroup(name: Name) {
    return this.page.getByRole('group', { name });
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: Name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Covered screens stay in the document, so only visible text is matched. */
  getText(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getAlert(text: Name) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  async enterCode(code: string) {
    for (const digit of code) await this.getButton(digit).click();
  }

  async enterIdentifier(identifier: string) {
    await this.getField('Customer identifier').fill(identifier);
    await this.getButton('Continue').click();
  }

  /** Signs in on a phone that is not enrolled, up to the offer of biometrics. */
  async enrolDevice(user: TestUser) {
    await this.enterIdentifier(user.identifier);
    await this.enterCode(user.personalCode);
    await expect(this.getAlert('We sent a one-time code')).toBeVisible();
    await this.getField('One-time code').fill(await readOneTimeCode(user));
    await this.getButton('Register device').click();
  }

  async openOrder(beneficiaryName = 'Transports Morvan') {
    await this.getTab('Approvals').click();
    await this.getRow(beneficiaryName).click();
    await expect(this.getHeading('Approval circuit')).toBeVisible();
  }

  async approveWithCode({ personalCode }: TestUser) {
    await this.getButton('Approve').click();
    await this.enterCode(personalCode);
  }
}
