import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control, type Resolver } from 'react-hook-form';
import { z } from 'zod';
import { useAsyncAction, type ActionStatus } from '../useAsyncAction';

export interface TextForm {
  isOpen: boolean;
  control: Control<{ text: string }>;
  status: ActionStatus;
  openForm(): void;
  /** Keeps the text, for when the form opens again. */
  closeForm(): void;
  submitForm(): void;
}

export function createTextResolver(textSchema: z.ZodString): Resolver<{ text: string }> {
  return zodResolver(z.object({ text: textSchema }));
}

/** A one-field form in a sheet. `sendText` calls `clearText` once the text is safely stored. */
export function useTextForm(
  resolver: Resolver<{ text: string }>,
  sendText: (text: string, clearText: () => void) => Promise<void>,
): TextForm {
  const [isOpen, setIsOpen] = useState(false);
  const { runAction, clearError, ...status } = useAsyncAction();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { text: '' } });
  const submitForm = handleSubmit(({ text }) =>
    runAction(async () => {
      await sendText(text, () => reset());
      setIsOpen(false);
    }),
  );
  return {
    isOpen,
    control,
    status,
    openForm: () => {
      clearError();
      setIsOpen(true);
    },
    closeForm: () => setIsOpen(false),
    submitForm: () => void submitForm(),
  };
}
