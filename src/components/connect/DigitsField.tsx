import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatCode } from '../../../common/protocol/fields';
import { type JoinFormValues, normalizeDigits } from '../../services/session/joinForm';
import { TextField } from '../ui/TextField';

interface DigitsFieldProps {
  control: Control<JoinFormValues>;
  name: keyof JoinFormValues;
  /** Shown while the value is valid. */
  note?: string;
  onSubmit(): void;
}

/** The rule is a hint while the user types, and an error once they have left the field. */
export function DigitsField({ control, name, note, onSubmit }: DigitsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const rule = fieldState.invalid && field.value !== '' ? t(`connect.${name}Hint`) : undefined;
  return (
    <TextField
      ref={field.ref}
      variant="code"
      label={t(`connect.${name}`)}
      hint={rule ?? note}
      error={fieldState.isTouched ? rule : undefined}
      value={name === 'code' ? formatCode(field.value) : field.value}
      inputMode="numeric"
      autoComplete="off"
      onChangeText={text => field.onChange(normalizeDigits(text))}
      onBlur={field.onBlur}
      onSubmitEditing={onSubmit}
    />
  );
}
