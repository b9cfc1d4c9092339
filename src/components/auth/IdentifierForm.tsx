import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TYPOGRAPHY } from '../../constants/typography';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Column } from '../common/Stack';

const resolver = zodResolver(signInRequestSchema.pick({ identifier: true }));

interface Props {
  defaultIdentifier: string;
  onSubmit(identifier: string): void;
}

export function IdentifierForm({ defaultIdentifier, onSubmit }: Props): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm({ resolver, defaultValues: { identifier: defaultIdentifier } });
  const submitForm = form.handleSubmit(({ identifier }) => onSubmit(identifier));
  return (
    <Column gap={24}>
      <AppText color="secondaryText" align="center">
        {t('tagline')}
      </AppText>
      <FormField
        control={form.control}
        name="identifier"
        label={t('identifier.label')}
        hint={t('identifier.hint')}
        invalidMessage={t('identifier.invalid')}
        inputMode="numeric"
        autoComplete="off"
        style={TYPOGRAPHY.monoLarge}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('common:continue')} onPress={() => void submitForm()} />
    </Column>
  );
}
