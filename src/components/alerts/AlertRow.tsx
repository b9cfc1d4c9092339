import type { Alert, AlertKind } from '@paraphe/schema';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Signature from 'lucide-react-native/icons/signature';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import { ITEM_GAP } from '../../constants/layout';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { AmountText } from '../common/AmountText';
import { AppText, Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconTile } from '../common/Icon';
import { SplitRow } from '../common/SplitRow';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

const KIND_TILES: Record<AlertKind, { icon: LucideIcon; tone: Tone }> = {
  to_sign: { icon: Signature, tone: 'primary' },
  expiring: { icon: Clock, tone: 'warning' },
  approved: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'error' },
};

interface Props {
  alert: Alert;
  onPress(): void;
}

export function AlertRow({ alert, onPress }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const formatInstant = useInstantFormatter('timestamp');
  const { kind, parameters, read, createdAt } = alert;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Card>
        <Row align="flex-start">
          <IconTile {...KIND_TILES[kind]} />
          <Column fill gap={3}>
            <SplitRow
              start={<AppText variant="bodyStrong">{t(`kinds.${kind}`)}</AppText>}
              end={!read && <Chip tone="warning" label={t('unread')} />}
            />
            <SplitRow
              start={<AppText>{parameters.beneficiaryName}</AppText>}
              end={<AmountText money={parameters} />}
            />
            <Caption>{formatInstant(createdAt)}</Caption>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: ITEM_GAP },
});
