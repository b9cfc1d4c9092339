import type {
  Account,
  AccountInput,
  AdminOrder,
  AdminOrderDetail,
  Alert,
  Attachment,
  AuditEvent,
  Bank,
  Circuit,
  CircuitInput,
  Device,
  OrderComment,
  OrderInput,
  OrderStatus,
  Organisation,
  OrganisationInput,
  Page,
  TransactionInput,
  User,
  UserInput,
} from '@paraphe/schema';
import { type HttpMethod, sendRequest } from './sendRequest';

export type WithId<Input> = Input & { id: string };

export interface AttachmentFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Client of the `admin` function, for one organisation. A list method returns the first 100 items. */
export class BackOfficeClient {
  constructor(
    private readonly functionsUrl: string,
    private readonly idToken: string,
    readonly orgId: string,
  ) {}

  /** `path` is relative to the organisation. */
  sendRequest<Result>(method: HttpMethod, path: string, body?: object): Promise<Result> {
    const url = `${this.functionsUrl}/admin/organisations/${this.orgId}${path}`;
    return sendRequest(method, url, body, this.idToken);
  }

  putBank({ id, ...bank }: Bank): Promise<Bank> {
    return sendRequest('PUT', `${this.functionsUrl}/admin/banks/${id}`, bank, this.idToken);
  }

  putOrganisation(organisation: OrganisationInput): Promise<Organisation> {
    return this.sendRequest('PUT', '', organisation);
  }

  putUser({ id, ...user }: WithId<UserInput>): Promise<User> {
    return this.sendRequest('PUT', `/users/${id}`, user);
  }

  listAlerts(userId: string): Promise<Alert[]> {
    return this.listItems(`/users/${userId}/alerts`);
  }

  listDevices(userId: string): Promise<Device[]> {
    return this.listItems(`/users/${userId}/devices`);
  }

  async revokeDevice(userId: string, deviceId: string): Promise<void> {
    await this.sendRequest('POST', `/users/${userId}/devices/${deviceId}/revoke`, {});
  }

  putAccount({ id, ...account }: WithId<AccountInput>): Promise<Account> {
    return this.sendRequest('PUT', `/accounts/${id}`, account);
  }

  async addTransactions(accountId: string, items: TransactionInput[]): Promise<void> {
    await this.sendRequest('POST', `/accounts/${accountId}/transactions`, { items });
  }

  putCircuit({ id, ...circuit }: WithId<CircuitInput>): Promise<Circuit> {
    return this.sendRequest('PUT', `/circuits/${id}`, circuit);
  }

  putOrder({ id, ...order }: WithId<OrderInput>): Promise<AdminOrder> {
    return this.sendRequest('PUT', `/orders/${id}`, order);
  }

  getOrder(orderId: string): Promise<AdminOrderDetail> {
    return this.sendRequest('GET', `/orders/${orderId}`);
  }

  listOrders(status?: OrderStatus): Promise<AdminOrder[]> {
    return this.listItems('/orders', status && { status });
  }

  markOrderSent(orderId: string): Promise<AdminOrder> {
    return this.sendRequest('POST', `/orders/${orderId}/mark-sent`, {});
  }

  addComment(orderId: string, authorId: string, body: string): Promise<OrderComment> {
    const comment = { id: crypto.randomUUID(), authorId, body };
    return this.sendRequest('POST', `/orders/${orderId}/comments`, comment);
  }

  /** A new attachment is an edit: it raises the order's revision. */
  addAttachment(
    orderId: string,
    { fileName, mimeType, bytes }: AttachmentFile,
  ): Promise<Attachment> {
    const query = new URLSearchParams({ fileName });
    const path = `/orders/${orderId}/attachments/${crypto.randomUUID()}?${query}`;
    return this.sendRequest('PUT', path, new Blob([new Uint8Array(bytes)], { type: mimeType }));
  }

  listAuditEvents(filter: { userId?: string; targetId?: string } = {}): Promise<AuditEvent[]> {
    return this.listItems('/audit-events', filter);
  }

  private async listItems<Item>(path: string, filter?: Record<string, string>): Promise<Item[]> {
    const query = new URLSearchParams({ limit: '100', ...filter });
    return (await this.sendRequest<Page<Item>>('GET', `${path}?${query}`)).items;
  }
}
