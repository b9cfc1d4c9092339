import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import type { Resource } from '../../hooks/useResource';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/selectors';
import { ErrorNotice } from './ErrorNotice';
import { LoadingSkeleton } from './LoadingSkeleton';
import { OfflineNotice } from './OfflineNotice';

function StaleDataNotice({
  resource,
  isOffline,
}: {
  resource: Resource;
  isOffline: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const { loadedAt, error, refresh } = resource;
  const timestamp = loadedAt ? t('updated', { instant: formatInstant(loadedAt) }) : undefined;

  if (isOffline) return <OfflineNotice body={timestamp ?? t('offline.notCached')} />;
  const action = { label: t('retry'), onPress: () => void refresh() };
  return <ErrorNotice error={error} body={timestamp} action={action} />;
}

/** The offline banner with the data's timestamp, or the retry banner. */
export function ResourceBanner({ resource }: { resource: Resource }): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline && !resource.error) return null;
  return <StaleDataNotice resource={resource} isOffline={isOffline} />;
}

interface SkeletonProps {
  resource: Resource;
  blockHeights: readonly number[];
}

/** Shows while the first load is in progress. */
export function ResourceSkeleton({ resource, blockHeights }: SkeletonProps): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  const isLoading = resource.data === undefined && !resource.error && !isOffline;
  return isLoading ? <LoadingSkeleton blockHeights={blockHeights} /> : null;
}
