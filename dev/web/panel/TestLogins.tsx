import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../seed/users';
import { CopyButton } from './CopyButton';
import { PanelCard } from './PanelCard';

export function TestLogins(): ReactElement {
  return (
    <PanelCard title="Test logins">
      <table>
        <thead>
          <tr>
            <th>User</th>
            <th>Identifier</th>
            <th>Code</th>
          </tr>
        </thead>
        <tbody>
          {TEST_LOGINS.map(({ user, description }) => (
            <tr key={user.id}>
              <td>
                <strong>{user.name}</strong> <small>{description}</small>
              </td>
              <td>
                <CopyButton text={user.identifier} />
              </td>
              <td>
                <code>{user.personalCode}</code>
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </PanelCard>
  );
}
