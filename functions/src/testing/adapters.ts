import type { PushMessage } from '@paraphe/schema';
import type { Clock, Email, Mailer, PushSender } from '../context';

export class FixedClock implements Clock {
  private timeMs = Date.parse('2030-03-12T09:00:00Z');

  getCurrentTime() {
    return new Date(this.timeMs);
  }

  setTime(instant: string) {
    this.timeMs = Date.parse(instant);
  }

  advance(durationMs: number) {
    this.timeMs += durationMs;
  }
}

export class InMemoryMailer implements Mailer {
  emails: Email[] = [];
  failure: Error | null = null;

  async sendEmail(email: Email) {
    if (this.failure) throw this.failure;
    this.emails.push(email);
  }
}

export class InMemoryPushSender implements PushSender {
  pushes: { pushToken: string; message: PushMessage }[] = [];
  failure: Error | null = null;

  async sendPush(pushToken: string, message: PushMessage) {
    if (this.failure) throw this.failure;
    this.pushes.push({ pushToken, message });
  }
}
