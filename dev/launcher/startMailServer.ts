import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../addresses';
import type { ReceivedEmail, SmtpEndpoint } from '../functions/SharedState';
import { listenOnFreePort } from './listenOnFreePort';

const IP_ADDRESS_NAME_TYPE = 7;

/** Starts an SMTP server that calls `onEmail` before it acknowledges a message. */
export async function startMailServer(
  onEmail: (email: ReceivedEmail) => void,
): Promise<SmtpEndpoint> {
  // The production mailer requires STARTTLS and verifies the certificate.
  const { cert, private: key } = await generateCertificate(
    [{ name: 'commonName', value: LOOPBACK_HOST }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] },
      ],
    },
  );
  const smtpServer = new SMTPServer({
    cert,
    key,
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const receivedAt = new Date().toISOString();
        for (const { address } of envelope.rcptTo) {
          onEmail({ id: randomUUID(), recipient: address, subject, text, receivedAt });
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP server: ${error.message}`));
  const port = await listenOnFreePort(smtpServer.server);
  return { host: LOOPBACK_HOST, port, certificateAuthority: cert };
}
