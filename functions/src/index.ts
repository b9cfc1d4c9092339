import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createSmtpMailer } from './adapters/smtpMailer';
import { systemClock } from './adapters/systemClock';
import { createFunctions } from './createFunctions';

const codeSecret = defineSecret('CODE_SECRET');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const smtpSender = defineString('SMTP_SENDER', { description: 'The From address of e-mails.' });

export const { signIn, enrolDevice, api, admin, hourlyJob } = createFunctions({
  secrets: [codeSecret, smtpPassword],
  createAdapters: () => ({
    clock: systemClock,
    codeSecret: codeSecret.value(),
    mailer: createSmtpMailer({
      host: smtpHost.value(),
      port: smtpPort.value(),
      sender: smtpSender.value(),
      auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    }),
  }),
});
