import type { Signature } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { AppText, Caption } from '../../common/AppText';

export function SignatureLine({ signature }: { signature: Signature }): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'circuit' });
  const formatInstant = useInstantFormatter();
  const { decision, userName, signedAt, reason, isSuperseded } = signature;
  return (
    <>
      <Caption style={isSuperseded && styles.superseded}>
        {t(decision, { name: userName, instant: formatInstant(signedAt) })}
      </Caption>
      {reason !== null && <AppText>{t('reason', { reason })}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  superseded: { textDecorationLine: 'line-through' },
});
