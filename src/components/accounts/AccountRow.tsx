import type { Account } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { formatShortDate } from '../../utils/formatDate';
import { preventLineBreaks } from '../../utils/formatText';
import { AmountText } from '../common/AmountText';
import { AppText, Caption } from '../common/AppText';
import { LIST_ROW_STYLE } from '../common/Card';
import { SplitRow } from '../common/SplitRow';
import { Touchable } from '../common/Touchable';

interface Props {
  account: Account;
  onPress(): void;
}

export function AccountRow({ account, onPress }: Props): ReactElement {
  const { label, maskedNumber, currency, bookedBalance: amount, balanceDate } = account;
  return (
    <Touchable onPress={onPress} style={LIST_ROW_STYLE}>
      <SplitRow
        start={<AppText variant="bodyStrong">{label}</AppText>}
        end={
          <AmountText
            money={{ amount, currency }}
            color={amount.startsWith('-') ? 'error' : 'text'}
          />
        }
      />
      <SplitRow
        start={<Caption>{`${preventLineBreaks(maskedNumber)} · ${currency}`}</Caption>}
        end={<Caption>{formatShortDate(balanceDate, useLocale())}</Caption>}
      />
    </Touchable>
  );
}
