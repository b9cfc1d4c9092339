import type { Attachment, OrderDetail } from '@paraphe/schema';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { useLocale } from '../../../hooks/useLocale';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/selectors';
import { formatFileSize } from '../../../utils/formatText';
import { AppText, Caption } from '../../common/AppText';
import { Button } from '../../common/Button';
import { LIST_ROW_STYLE, ListCard } from '../../common/Card';
import { LinkRow } from '../../common/LinkRow';
import { Section } from '../../common/Section';
import { Column } from '../../common/Stack';

interface Props {
  order: OrderDetail;
  onOpenAttachment(attachment: Attachment): void;
  onAddComment(): void;
}

export function OrderEvidence({ order, onOpenAttachment, onAddComment }: Props): ReactElement {
  const { t } = useTranslation('orders');
  const locale = useLocale();
  const formatInstant = useInstantFormatter('timestamp');
  const isOffline = useAppSelector(selectIsOffline);
  const { attachments, comments } = order;
  return (
    <Section title={t('evidence.title')}>
      <ListCard>
        {attachments.map(attachment => (
          <LinkRow
            key={attachment.id}
            icon={attachment.mimeType.startsWith('image/') ? Image : FileText}
            title={attachment.fileName}
            subtitle={formatFileSize(attachment.sizeBytes, locale)}
            onPress={() => onOpenAttachment(attachment)}
          />
        ))}
        {comments.map(comment => (
          <Column key={comment.id} style={LIST_ROW_STYLE}>
            <Caption>{`${comment.authorName} · ${formatInstant(comment.createdAt)}`}</Caption>
            <AppText>{comment.body}</AppText>
          </Column>
        ))}
        {attachments.length + comments.length === 0 && (
          <AppText color="secondaryText" style={LIST_ROW_STYLE}>
            {t('evidence.empty')}
          </AppText>
        )}
      </ListCard>
      <Button
        variant="tinted"
        icon={MessageSquarePlus}
        label={t('comment.title')}
        isDisabled={isOffline}
        onPress={onAddComment}
      />
      {isOffline && <Caption align="center">{t('comment.offline')}</Caption>}
    </Section>
  );
}
