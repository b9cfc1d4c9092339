import { commentInputSchema, type CommentInput } from '@paraphe/schema';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import { v4 as createUuid } from 'uuid';
import { useAddCommentMutation } from '../../store/api/ordersApi';
import { createTextResolver, useTextForm, type TextForm } from './useTextForm';

const bodyResolver = createTextResolver(commentInputSchema.shape.body);

export function useCommentForm(orderId: string): TextForm {
  const { t } = useTranslation('orders');
  const [addComment] = useAddCommentMutation();
  // A retry of the same body reuses its id, so that a lost response cannot add it twice.
  const unconfirmedComment = useRef<CommentInput | null>(null);
  return useTextForm(bodyResolver, async (body, clearText) => {
    if (unconfirmedComment.current?.body !== body) {
      unconfirmedComment.current = { id: createUuid(), body };
    }
    await addComment({ orderId, ...unconfirmedComment.current }).unwrap();
    unconfirmedComment.current = null;
    clearText();
    showMessage({ type: 'success', message: t('comment.sent') });
  });
}
