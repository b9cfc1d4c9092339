import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Caption } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card, ListCard } from '../../components/common/Card';
import { ResourceSkeleton } from '../../components/common/ResourceStatus';
import { Screen } from '../../components/common/Screen';
import { ScreenContent } from '../../components/common/ScreenContent';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { BiometricToggle } from '../../components/settings/BiometricToggle';
import { DeviceList } from '../../components/settings/DeviceList';
import { NotificationToggle } from '../../components/settings/NotificationToggle';
import { PermissionBanner } from '../../components/settings/PermissionBanner';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { useLocale } from '../../hooks/useLocale';
import { useQueryOptions, useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { useListDevicesQuery } from '../../store/api/devicesApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsApprover, selectIsOffline } from '../../store/selectors';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { signOut } from '../../store/thunks/session';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { appVersion } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  // A viewer receives no alerts.
  const isApprover = useAppSelector(selectIsApprover);
  const devices = useResource('devices', useListDevicesQuery(undefined, useQueryOptions()));
  return (
    <Screen>
      <ScreenHeader title={t('title')} resource={devices} />
      <ScreenContent resource={devices}>
        <ProfileCard />
        {isApprover && <PermissionBanner />}
        <ListCard>
          <BiometricToggle isOffline={isOffline} />
          {isApprover && <NotificationToggle isOffline={isOffline} />}
        </ListCard>
        {isOffline && <Caption align="center">{t('offline')}</Caption>}
        <Section title={t('language')}>
          <SegmentedControl
            options={LANGUAGE_OPTIONS}
            value={locale}
            onChange={value => dispatch(preferencesChanged({ locale: value }))}
          />
        </Section>
        <Section title={t('devices.title')}>
          <ResourceSkeleton resource={devices} blockHeights={[80]} />
          {devices.data && <DeviceList devices={devices.data} isOffline={isOffline} />}
        </Section>
        <Section title={t('retention.title')}>
          <Card>
            <AppText color="secondaryText">{t('retention.body')}</AppText>
          </Card>
        </Section>
        <Button
          variant="outlined"
          icon={LogOut}
          label={t('signOut')}
          onPress={() => void dispatch(signOut())}
        />
        <Caption align="center">{t('version', { version: appVersion })}</Caption>
      </ScreenContent>
    </Screen>
  );
}
