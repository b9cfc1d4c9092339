import type { ListFilter } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../common/SegmentedControl';

interface Props {
  value: ListFilter;
  toSignCount: number;
  onChange(value: ListFilter): void;
}

export function ListFilterTabs({ toSignCount, ...controlProps }: Props): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'filters' });
  const toSignLabel = toSignCount > 0 ? `${t('toSign')} · ${toSignCount}` : t('toSign');
  return (
    <SegmentedControl
      {...controlProps}
      options={[
        { value: 'toSign', label: toSignLabel },
        { value: 'signed', label: t('signed') },
        { value: 'rejected', label: t('rejected') },
      ]}
    />
  );
}
