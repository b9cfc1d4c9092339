import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { buildDeviceAddedEmail } from '../devices/enrolmentEmails';
import { createSmtpMailer } from './smtpMailer';

const HOST = '127.0.0.1';
const AUTH = { user: 'paraphe', pass: 'test password' };
const EMAIL = { recipient: 'claire@example.com', subject: 'Code à usage unique', text: 'Reçu' };

let certificate;
let smtpServer;
beforeAll(async () => {
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: HOST }] }];
  certificate = await generateCertificate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions,
  });
});
afterEach(() => new Promise(resolve => smtpServer.close(resolve)));

async function startRelay(serverOptions = {}, mailerOverrides = {}) {
  const logins = [];
  const messages = [];
  smtpServer = new SMTPServer({
    cert: certificate.cert,
    key: certificate.private,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, callback) {
      logins.push({ user: username, pass: password });
      callback(null, { user: username });
    },
    async onData(stream, { secure, envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), secure, recipients });
      callback();
    },
    ...serverOptions,
  });
  // The server reports a handshake that the client abandons as an error.
  smtpServer.on('error', jest.fn());
  await once(smtpServer.listen(0, HOST), 'listening');

  const mailer = createSmtpMailer({
    host: HOST,
    port: smtpServer.server.address().port,
    sender: 'Paraphe <no-reply@example.com>',
    auth: AUTH,
    certificateAuthority: certificate.cert,
    ...mailerOverrides,
  });
  return { mailer, logins, messages };
}

test('authenticates and sends UTF-8 text over STARTTLS', async () => {
  const { mailer, logins, messages } = await startRelay();

  await mailer.sendEmail(EMAIL);

  expect(logins).toEqual([AUTH]);
  expect(messages).toMatchObject([
    { secure: true, recipients: [EMAIL.recipient], subject: EMAIL.subject, text: 'Reçu\n' },
  ]);
});

test.each([
  ['offers no STARTTLS', { disabledCommands: ['STARTTLS'] }, {}, /STARTTLS/],
  ['has an untrusted certificate', {}, { certificateAuthority: undefined }, /self.signed/],
  ['never sends its greeting', { onConnect: jest.fn() }, {}, /Timeout|Greeting/],
])(
  'sends neither the password nor the e-mail to a relay that %s',
  async (_title, serverOptions, mailerOverrides, expectedMessage) => {
    const { mailer, logins, messages } = await startRelay(serverOptions, mailerOverrides);

    await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({
      message: expect.stringMatching(expectedMessage),
    });

    expect([...logins, ...messages]).toEqual([]);
  },
);

test('keeps headers, SMTP commands and markup in a device label as plain text', async () => {
  const { mailer, messages } = await startRelay();
  const label = '<b>Phone</b>\r\nBcc: other@example.com\r\n.\r\nRCPT TO:<other@example.com>';

  await mailer.sendEmail(buildDeviceAddedEmail({ email: EMAIL.recipient, locale: 'en' }, label));

  expect(messages).toMatchObject([
    {
      recipients: [EMAIL.recipient],
      html: false,
      text: expect.stringContaining(label.replaceAll('\r', '')),
    },
  ]);
  expect(JSON.stringify(messages[0].headerLines)).not.toContain('other@example.com');
});
