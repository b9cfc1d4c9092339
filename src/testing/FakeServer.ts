import {
  SESSION_IDLE_TIMEOUT_MS,
  SESSION_TOTAL_TIMEOUT_MS,
  type OrderDetail,
} from '@paraphe/schema';
import type { HttpRequest, HttpResult } from '../services/httpClient';
import { createTestOrder, TEST_ACCOUNT, TEST_PROFILE } from './factories';

type Handler = (request: HttpRequest) => HttpResult<unknown> | Promise<HttpResult<unknown>>;

const createPage = (items: unknown[]) => ({ data: { items, nextCursor: null } });

/** Answers the app's requests in component tests, where timers are fake. */
export class FakeServer {
  order: OrderDetail = createTestOrder();
  profile = TEST_PROFILE;
  private readonly requests: HttpRequest[] = [];
  private readonly openedAt = Date.now();
  private extendedAt = Date.now();

  /** Keys are paths, with `:id` for a UUID. */
  readonly handlers: Record<string, Handler> = {
    '/api/me': () => ({ data: { ...this.profile, session: this.getLimits() } }),
    '/api/session/extend': () => {
      this.extendedAt = Date.now();
      return { data: this.getLimits() };
    },
    '/api/session/end': () => ({ data: {} }),
    '/api/accounts': () => ({
      data: {
        banks: [{ id: TEST_ACCOUNT.bankId, name: 'Banque du Rhône', accounts: [TEST_ACCOUNT] }],
        totals: [{ currency: 'EUR', amount: TEST_ACCOUNT.bookedBalance }],
      },
    }),
    '/api/orders': () => createPage([this.order]),
    '/api/orders/:id': () => ({ data: this.order }),
  };

  async handleRequest(request: HttpRequest): Promise<HttpResult<unknown>> {
    const url = request.url.replace(/[\da-f-]{36}/g, ':id');
    this.requests.push({ ...request, url });
    return this.handlers[url]?.(request) ?? { error: { code: 'notFound' } };
  }

  listRequests(url: string) {
    return this.requests.filter(request => request.url === url);
  }

  private getLimits() {
    return {
      idleRemainingMs: this.extendedAt + SESSION_IDLE_TIMEOUT_MS - Date.now(),
      totalRemainingMs: this.openedAt + SESSION_TOTAL_TIMEOUT_MS - Date.now(),
    };
  }
}
