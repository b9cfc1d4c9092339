import { countCharacters } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../../constants/colors';
import type { TextForm } from '../../../hooks/orders/useTextForm';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/selectors';
import { AppText, Caption } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ErrorNotice } from '../../common/ErrorNotice';
import { FormField } from '../../common/FormField';
import { Sheet } from '../../common/Sheet';

interface Props {
  /** The group of translations that words the form. */
  keyPrefix: 'comment' | 'rejection';
  description: string;
  maxLength: number;
  tone?: Tone;
  form: TextForm;
}

export function TextFormSheet({
  keyPrefix,
  description,
  maxLength,
  tone,
  form,
}: Props): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const isOffline = useAppSelector(selectIsOffline);
  const { control, status } = form;
  const length = countCharacters(useWatch({ control, name: 'text' }).trim().normalize());

  function getInvalidMessage(): string {
    if (length > maxLength) return t('common:tooLong', { count: length - maxLength });
    return length === 0 ? t(`${keyPrefix}.required`) : t('common:hiddenCharacters');
  }

  const footer = (
    <>
      <ErrorNotice error={status.error} />
      {isOffline && <Caption align="center">{t(`${keyPrefix}.offline`)}</Caption>}
      <Button
        tone={tone}
        label={t(`${keyPrefix}.submit`)}
        isBusy={status.isPending}
        isDisabled={isOffline}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Sheet
      title={t(`${keyPrefix}.title`)}
      isBusy={status.isPending}
      footer={footer}
      onClose={form.closeForm}
    >
      <AppText color="secondaryText">{description}</AppText>
      <FormField
        control={control}
        name="text"
        label={t(`${keyPrefix}.label`)}
        hint={t('common:characterCount', { length, maxLength })}
        invalidMessage={getInvalidMessage()}
        multiline
        readOnly={status.isPending}
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 104, maxHeight: 160, verticalAlign: 'top' },
});
