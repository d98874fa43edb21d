import { displayNameSchema, handleSchema } from '@keelson/core/api/profile';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, type TextInput } from 'react-native';

import { Badge } from '@/components/Badge';
import { getFieldError } from '@/components/fields/getFieldError';
import { TextField } from '@/components/fields/TextField';
import { Column } from '@/components/Flex';
import { colors } from '@/theme/tokens';

import type { HandleStatus } from '../hooks/useHandleLookup';
import type { ProfileForm } from '../hooks/useProfileForm';
import { IdentityPreview } from './IdentityPreview';

type IdentityFieldsProps = { form: ProfileForm };

export function IdentityFields({ form }: IdentityFieldsProps): ReactElement {
  const { api, suggestedHandle, handleStatus } = form;
  const handleInputRef = useRef<TextInput>(null);
  const availabilityError =
    handleStatus === 'unavailable' ? 'That handle isn’t available' : undefined;

  return (
    <Column gap="lg">
      <api.Field name="display_name" validators={{ onSubmit: displayNameSchema }}>
        {(field) => (
          <TextField
            label="Your name"
            value={field.state.value}
            error={getFieldError(field.state.meta)}
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={field.handleChange}
            onSubmitEditing={() => handleInputRef.current?.focus()}
          />
        )}
      </api.Field>
      <api.Field name="handle" validators={{ onSubmit: handleSchema.nullable() }}>
        {(field) => (
          <TextField
            ref={handleInputRef}
            label="Handle"
            prefix="@"
            value={field.state.value ?? suggestedHandle ?? ''}
            error={getFieldError(field.state.meta) ?? availabilityError}
            hint="Friends find you by it. Use 3 to 20 letters, numbers or underscores."
            trailing={<HandleIndicator status={handleStatus} />}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={(text) => field.handleChange(text.trim().toLowerCase().replace(/^@/, ''))}
          />
        )}
      </api.Field>
      <IdentityPreview form={form} />
    </Column>
  );
}

function HandleIndicator({ status }: { status: HandleStatus }): ReactElement | null {
  if (status === 'checking')
    return <ActivityIndicator aria-label="Checking availability" color={colors.textSecondary} />;
  return status === 'available' ? <Badge label="Available" tone="gain" icon="check" /> : null;
}
