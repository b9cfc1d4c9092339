import { CODE_LENGTH } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ActionStatus } from '../../hooks/useAsyncAction';
import { useErrorFormatter } from '../../hooks/useErrorFormatter';
import { useTheme } from '../../hooks/useTheme';
import { Caption } from '../common/AppText';
import { Column, Row } from '../common/Stack';

interface Props {
  length: number;
  status: ActionStatus;
}

/** One dot per digit, and the result of the last attempt. */
export function CodeStatus({ length, status: { isPending, error } }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const formatError = useErrorFormatter();
  const message = error && formatError(error);
  const tone = error?.code === 'sessionExpired' ? 'primary' : 'error';
  const filledDot = { backgroundColor: colors.primary, borderColor: colors.primary };
  useAnnouncement(message);
  return (
    <Column gap={12} align="center">
      <Row
        accessible
        role="img"
        aria-label={t('code.progress', { length, total: CODE_LENGTH })}
        gap={16}
      >
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < length ? filledDot : { borderColor: colors.outline }]}
          />
        ))}
      </Row>
      <View style={styles.messageArea}>
        {isPending && <Caption>{t('code.checking')}</Caption>}
        {message !== null && (
          <View
            role="alert"
            style={[styles.message, { backgroundColor: colors[`${tone}Container`] }]}
          >
            <Caption variant="captionStrong" color={tone} align="center">
              {message}
            </Caption>
          </View>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5 },
  messageArea: { minHeight: 28, maxWidth: '100%', justifyContent: 'center' },
  message: { borderRadius: RADIUS.tile, paddingHorizontal: 12, paddingVertical: 6 },
});
