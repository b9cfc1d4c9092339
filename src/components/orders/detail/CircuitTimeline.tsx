import type { OrderDetail, OrderStep, Signature } from '@paraphe/schema';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import SignatureIcon from 'lucide-react-native/icons/signature';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../constants/colors';
import { AppText } from '../../common/AppText';
import { LIST_ROW_STYLE, ListCard } from '../../common/Card';
import { IconTile } from '../../common/Icon';
import { Section } from '../../common/Section';
import { Column, Row } from '../../common/Stack';
import { AwaitedApprovers } from './AwaitedApprovers';
import { SignatureLine } from './SignatureLine';

interface Tile {
  icon: LucideIcon;
  tone: Tone;
}

const STEP_TILES: Record<OrderStep['status'], Tile> = {
  completed: { icon: Check, tone: 'success' },
  current: { icon: SignatureIcon, tone: 'primary' },
  rejected: { icon: X, tone: 'error' },
  waiting: { icon: Clock, tone: 'neutral' },
};

interface TimelineRowProps {
  tile: Tile;
  title: string;
  signatures: Signature[];
  children?: ReactNode;
}

function TimelineRow({ tile, title, signatures, children }: TimelineRowProps): ReactElement {
  return (
    <Row role="group" aria-label={title} align="flex-start" style={LIST_ROW_STYLE}>
      <IconTile {...tile} />
      <Column fill gap={3}>
        <AppText variant="bodyStrong">{title}</AppText>
        {signatures.map(signature => (
          <SignatureLine key={signature.id} signature={signature} />
        ))}
        {children}
      </Column>
    </Row>
  );
}

export const CircuitTimeline = memo(function CircuitTimeline({
  order,
}: {
  order: OrderDetail;
}): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'circuit' });
  const superseded = order.signatures.filter(signature => signature.isSuperseded);
  const current = order.signatures.filter(signature => !signature.isSuperseded);
  return (
    <Section title={t('title')}>
      <ListCard>
        {order.steps.map(step => (
          <TimelineRow
            key={step.order}
            tile={STEP_TILES[step.status]}
            title={t('step', { ...step })}
            signatures={current.filter(signature => signature.step === step.order)}
          >
            <AwaitedApprovers step={step} />
          </TimelineRow>
        ))}
        {superseded.length > 0 && (
          <TimelineRow
            tile={{ icon: History, tone: 'warning' }}
            title={t('superseded')}
            signatures={superseded}
          />
        )}
      </ListCard>
    </Section>
  );
});
