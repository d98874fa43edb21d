import { MAX_TITLE_LENGTH, threadInputSchema, type ChatThread } from '@keelson/core/api/coach';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { getFieldError } from '@/components/fields/getFieldError';
import { TextField } from '@/components/fields/TextField';
import { playSuccessHaptic } from '@/components/haptics';

import { useRenameThread } from '../hooks/useThreads';

type RenameThreadFormProps = { thread: ChatThread; onSaved: () => void };

export function RenameThreadForm({ thread, onSaved }: RenameThreadFormProps): ReactElement {
  const renameMutation = useRenameThread(thread.id);
  const form = useForm({
    defaultValues: { title: thread.title },
    validators: { onChange: threadInputSchema },
    onSubmit: ({ value }) =>
      renameMutation.mutate(value, {
        onSuccess() {
          playSuccessHaptic();
          onSaved();
        },
      }),
  });
  const submitForm = (): void => void form.handleSubmit();

  return (
    <>
      <form.Field name="title">
        {(field) => (
          <TextField
            label="Name"
            value={field.state.value}
            error={getFieldError(field.state.meta)}
            maxLength={MAX_TITLE_LENGTH}
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={field.handleChange}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      <Button label="Save" isLoading={renameMutation.isPending} onPress={submitForm} />
    </>
  );
}
