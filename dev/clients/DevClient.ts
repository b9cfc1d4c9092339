import type { Page } from '@paraphe/schema';
import { DateTime } from 'luxon';
import type { ReceivedEmail } from '../functions/SharedState';
import { BackOfficeClient } from './BackOfficeClient';
import { sendRequest } from './sendRequest';

/** The default time zone of an organisation. */
export const TIME_ZONE = 'Europe/Paris';

export function findOneTimeCode(email: ReceivedEmail): string | undefined {
  return /\b\d{6}\b/.exec(email.text)?.[0];
}

/** Client of the `dev` function. */
export class DevClient {
  private readonly url: string;

  constructor(private readonly functionsUrl: string) {
    this.url = `${functionsUrl}/dev`;
  }

  /** Rejects until the seed is loaded. */
  async checkHealth(): Promise<void> {
    await sendRequest('GET', `${this.url}/health`);
  }

  async createBackOfficeClient(orgId: string): Promise<BackOfficeClient> {
    const { idToken } = await sendRequest<{ idToken: string }>(
      'POST',
      `${this.url}/admin-token`,
      {},
    );
    return new BackOfficeClient(this.functionsUrl, idToken, orgId);
  }

  /** Newest first. */
  async listEmails(recipient?: string): Promise<ReceivedEmail[]> {
    const query = new URLSearchParams(recipient ? { recipient } : {});
    return (await sendRequest<Page<ReceivedEmail>>('GET', `${this.url}/emails?${query}`)).items;
  }

  /** Returns the newest one-time code sent to `recipient`. */
  async findLatestOneTimeCode(recipient: string): Promise<string | undefined> {
    return (await this.listEmails(recipient)).map(findOneTimeCode).find(Boolean);
  }

  async getClockOffset(): Promise<number> {
    return (await sendRequest<{ offsetMs: number }>('GET', `${this.url}/clock`)).offsetMs;
  }

  /** Today by the server clock, in TIME_ZONE. */
  async getCurrentDate(): Promise<string> {
    const offsetMs = await this.getClockOffset();
    return DateTime.now().plus(offsetMs).setZone(TIME_ZONE).toFormat('yyyy-MM-dd');
  }

  async setClockOffset(offsetMs: number): Promise<void> {
    await sendRequest('PUT', `${this.url}/clock`, { offsetMs });
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.setClockOffset((await this.getClockOffset()) + durationMs);
  }

  async runHourlyJob(): Promise<void> {
    await sendRequest('POST', `${this.url}/jobs/hourly`, {});
  }
}
