import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorNotice } from '../common/ErrorNotice';
import { ScreenContent } from '../common/ScreenContent';

interface Props {
  icon: LucideIcon;
  title: string;
  body: string;
  acceptLabel: string;
  onAccept(): Promise<void>;
  /** Called once the offer is accepted successfully, or declined. */
  onDone(): void;
}

export function FeatureOffer({ acceptLabel, onAccept, onDone, ...content }: Props): ReactElement {
  const { t } = useTranslation();
  const { isPending, error, runAction } = useAsyncAction();
  return (
    <ScreenContent>
      <EmptyState {...content} />
      <ErrorNotice error={error} />
      <Button
        label={acceptLabel}
        isBusy={isPending}
        onPress={() => runAction(() => onAccept().then(onDone))}
      />
      <Button variant="text" label={t('notNow')} isDisabled={isPending} onPress={onDone} />
    </ScreenContent>
  );
}
