import { createTransport } from 'nodemailer';
import type { Mailer } from '../context';

interface SmtpSettings {
  host: string;
  /** Port 465 uses TLS from the start. Any other port must offer STARTTLS. */
  port: number;
  sender: string;
  auth?: { user: string; pass: string };
  /** The PEM certificate to trust, for a relay that a private authority certified. */
  certificateAuthority?: string;
}

const IMPLICIT_TLS_PORT = 465;
// Requests wait for their e-mail, and the app abandons a request after 15 s.
const SMTP_TIMEOUT_MS = 5000;

export function createSmtpMailer(settings: SmtpSettings): Mailer {
  const { host, port, sender, auth, certificateAuthority } = settings;
  return {
    async sendEmail({ recipient, subject, text }) {
      const transport = createTransport({
        host,
        port,
        auth,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: true,
        tls: { ca: certificateAuthority },
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from: sender, to: recipient, subject, text });
    },
  };
}
