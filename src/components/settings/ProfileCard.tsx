import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/selectors';
import { Caption, Heading } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { SplitRow } from '../common/SplitRow';

export function ProfileCard(): ReactElement | null {
  const { t } = useTranslation('settings');
  const profile = useAppSelector(selectProfile);
  if (!profile) return null;
  return (
    <Card>
      <SplitRow
        start={
          <>
            <Heading>{profile.name}</Heading>
            <Caption>{profile.organisationName}</Caption>
          </>
        }
        end={<Chip label={t(profile.role === 'approver' ? 'roles.approver' : 'roles.viewer')} />}
      />
    </Card>
  );
}
