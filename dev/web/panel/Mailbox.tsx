import type { ReactElement } from 'react';
import { findOneTimeCode } from '../../clients/DevClient';
import type { ReceivedEmail } from '../../functions/SharedState';
import { CopyButton } from './CopyButton';
import { PanelCard } from './PanelCard';

function EmailRow({ email }: { email: ReceivedEmail }): ReactElement {
  const oneTimeCode = findOneTimeCode(email);
  const receivedTime = new Date(email.receivedAt).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
  });
  return (
    <li>
      <details>
        <summary>
          <strong>{email.subject}</strong>{' '}
          <small>
            {email.recipient} · {receivedTime}
          </small>
        </summary>
        <p>{email.text}</p>
      </details>
      {oneTimeCode && <CopyButton text={oneTimeCode} />}
    </li>
  );
}

export function Mailbox({ emails }: { emails: ReceivedEmail[] }): ReactElement {
  return (
    <PanelCard title="Mailbox">
      {emails.length === 0 ? (
        <p>No e-mail yet. The one-time code arrives here when you enrol a phone.</p>
      ) : (
        <ul className="emails">
          {emails.map(email => (
            <EmailRow key={email.id} email={email} />
          ))}
        </ul>
      )}
    </PanelCard>
  );
}
