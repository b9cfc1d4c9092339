import { zodResolver } from '@hookform/resolvers/zod';
import {
  enrolmentRequestSchema,
  ONE_TIME_CODE_RESEND_DELAY_MS,
  type EnrolmentRequest,
} from '@paraphe/schema';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { toAppError, type AppError } from '../../services/appError';
import { useSendOneTimeCodeMutation } from '../../store/api/authApi';
import { useAppDispatch } from '../../store/hooks';
import { sessionLocked } from '../../store/slices/sessionSlice';
import { enrolDevice } from '../../store/thunks/signIn';
import { useAsyncAction } from '../useAsyncAction';
import { useCountdown } from '../useCountdown';
import { useServices } from '../useServices';

const resolver = zodResolver(enrolmentRequestSchema);

interface EnrolmentForm {
  control: Control<EnrolmentRequest>;
  maskedEmail: string | undefined;
  error: AppError | null;
  isSending: boolean;
  isSubmitting: boolean;
  resendDelaySeconds: number;
  resendCode(): void;
  submitForm(): void;
  cancelEnrolment(): void;
}

export function useEnrolment(identifier: string): EnrolmentForm {
  const dispatch = useAppDispatch();
  const services = useServices();
  const submission = useAsyncAction();
  const [sendCode, delivery] = useSendOneTimeCodeMutation();
  const { control, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: { label: '', oneTimeCode: '' },
  });
  const resendDelaySeconds = useCountdown(
    (delivery.fulfilledTimeStamp ?? 0) + ONE_TIME_CODE_RESEND_DELAY_MS,
    ONE_TIME_CODE_RESEND_DELAY_MS / 1000,
  );

  useEffect(() => {
    void sendCode();
    void services.getDeviceLabel().then(label => setValue('label', label));
  }, [sendCode, services, setValue]);

  const submitForm = handleSubmit(request =>
    submission.runAction(() => dispatch(enrolDevice(identifier, request))),
  );

  return {
    control,
    maskedEmail: delivery.data?.maskedEmail,
    error: submission.error ?? (delivery.error ? toAppError(delivery.error) : null),
    isSending: delivery.isLoading,
    isSubmitting: submission.isPending,
    resendDelaySeconds,
    resendCode: () => {
      submission.clearError();
      void sendCode();
    },
    submitForm: () => void submitForm(),
    cancelEnrolment: () => dispatch(sessionLocked(null)),
  };
}
