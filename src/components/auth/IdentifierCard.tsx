import { formatIban as groupByFour } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SplitRow } from '../common/SplitRow';

interface Props {
  identifier: string;
  isDisabled: boolean;
  onChange(): void;
}

export function IdentifierCard({ identifier, isDisabled, onChange }: Props): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Card style={styles.card}>
      <SplitRow
        start={
          <>
            <Caption>{t('identifier.label')}</Caption>
            <AppText variant="monoLarge">{groupByFour(identifier)}</AppText>
          </>
        }
        end={
          <Button
            variant="text"
            label={t('identifier.change')}
            isDisabled={isDisabled}
            onPress={onChange}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
});
