import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { FormField } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenContent } from '../../components/common/ScreenContent';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TYPOGRAPHY } from '../../constants/typography';
import { useEnrolment } from '../../hooks/auth/useEnrolment';

export function EnrolmentScreen({ identifier }: { identifier: string }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'enrolment' });
  const enrolment = useEnrolment(identifier);
  const { control, maskedEmail, error, resendDelaySeconds: seconds } = enrolment;
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={enrolment.cancelEnrolment} />
      <ScreenContent>
        <AppText color="secondaryText">{t('intro')}</AppText>
        {enrolment.isSending && <Notice tone="primary" title={t('sending')} />}
        {maskedEmail !== undefined && <Notice tone="primary" title={t('sent', { maskedEmail })} />}
        <FormField
          control={control}
          name="label"
          label={t('deviceLabel')}
          invalidMessage={t('deviceLabelInvalid')}
        />
        <FormField
          control={control}
          name="oneTimeCode"
          label={t('oneTimeCode')}
          invalidMessage={t('oneTimeCodeInvalid')}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={TYPOGRAPHY.monoLarge}
          onSubmitEditing={enrolment.submitForm}
        />
        {error?.remainingAttempts === 0 ? (
          <Notice tone="error" title={t('oneTimeCodeSpent')} />
        ) : (
          <ErrorNotice error={error} />
        )}
        <Button
          label={t('submit')}
          isBusy={enrolment.isSubmitting}
          onPress={enrolment.submitForm}
        />
        <Button
          variant="text"
          label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
          isDisabled={seconds > 0 || enrolment.isSending}
          onPress={enrolment.resendCode}
        />
      </ScreenContent>
    </Screen>
  );
}
