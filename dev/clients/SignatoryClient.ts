import {
  type BatchApprovalResult,
  type DeviceCredentials,
  type EnrolmentResponse,
  listCriticalKinds,
  type OrderDetail,
  type OrderSnapshot,
  type SignInResponse,
} from '@paraphe/schema';
import type { StackAddresses } from '../addresses';
import { DevClient } from './DevClient';
import { exchangeCustomToken } from './exchangeCustomToken';
import { type HttpMethod, sendRequest } from './sendRequest';

interface Login {
  identifier: string;
  personalCode: string;
  email: string;
}

async function requestIdToken(
  { functionsUrl, authUrl }: StackAddresses,
  { identifier, personalCode }: Login,
  device?: DeviceCredentials,
): Promise<string> {
  const body = { identifier, personalCode, device };
  const { customToken } = await sendRequest<SignInResponse>('POST', `${functionsUrl}/signIn`, body);
  return exchangeCustomToken(authUrl, customToken);
}

/** An enrolled device with a session, which makes the app's calls over HTTP. */
export class SignatoryClient {
  private constructor(
    private readonly addresses: StackAddresses,
    private readonly login: Login,
    readonly device: DeviceCredentials,
    public idToken: string,
  ) {}

  /** Signs in and enrols a new device with the e-mailed one-time code. */
  static async enrolDevice(
    addresses: StackAddresses,
    login: Login,
    label: string,
  ): Promise<SignatoryClient> {
    const url = `${addresses.functionsUrl}/enrolDevice`;
    const enrolmentToken = await requestIdToken(addresses, login);
    await sendRequest('POST', `${url}/send-code`, {}, enrolmentToken);
    const oneTimeCode = await new DevClient(addresses.functionsUrl).findLatestOneTimeCode(
      login.email,
    );
    const { customToken, device } = await sendRequest<EnrolmentResponse>(
      'POST',
      `${url}/confirm`,
      { label, oneTimeCode },
      enrolmentToken,
    );
    const idToken = await exchangeCustomToken(addresses.authUrl, customToken);
    return new SignatoryClient(addresses, login, device, idToken);
  }

  /** Opens a new session on the same device. */
  async signIn(): Promise<void> {
    this.idToken = await requestIdToken(this.addresses, this.login, this.device);
  }

  /** `path` is relative to the `api` function. */
  sendRequest<Result>(method: HttpMethod, path: string, body?: object): Promise<Result> {
    return sendRequest(method, `${this.addresses.functionsUrl}/api${path}`, body, this.idToken);
  }

  /** Approves each order as it now stands, acknowledging its warnings. Rejects if any is refused. */
  async approveOrders(...orderIds: string[]): Promise<void> {
    const { failures } = await this.sendRequest<BatchApprovalResult>('POST', '/orders/approve', {
      requestId: crypto.randomUUID(),
      orders: await Promise.all(orderIds.map(orderId => this.getSnapshot(orderId))),
      authenticationProof: { personalCode: this.login.personalCode },
    });
    if (failures.length > 0) {
      throw new Error(`Approval by ${this.login.email} failed: ${JSON.stringify(failures)}`);
    }
  }

  async rejectOrder(orderId: string, reason: string): Promise<OrderDetail> {
    const body = { requestId: crypto.randomUUID(), order: await this.getSnapshot(orderId), reason };
    return this.sendRequest('POST', `/orders/${orderId}/reject`, body);
  }

  private async getSnapshot(orderId: string): Promise<OrderSnapshot> {
    const { id, revision, currentStep, amount, currency, beneficiaryIban, warnings } =
      await this.sendRequest<OrderDetail>('GET', `/orders/${orderId}`);
    const acknowledgedWarnings = listCriticalKinds(warnings);
    return { id, revision, currentStep, amount, currency, beneficiaryIban, acknowledgedWarnings };
  }
}
