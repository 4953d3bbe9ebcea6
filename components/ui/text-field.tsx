import { useId, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type FocusEvent, type TextInputProps } from 'react-native';

import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import { countCharacters } from '@/contract/text';
import { themedStyles, useColors } from '@/hooks/ui/use-theme';
import { forgetLastPress, isPressMeantFor } from '@/services/device/double-tap';

import { ErrorText } from './error-text';
import { Text } from './text';

export const CODE_INPUT_STYLE = { ...TYPE.title, letterSpacing: 4, textAlign: 'center' } as const;

type TextFieldProps = Omit<TextInputProps, 'maxLength'> & {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a count. Typing past it is allowed, since cutting would split emoji and lose pasted text. */
  max?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hint,
  error,
  max,
  trailing,
  style,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const id = useId();
  const touchedByMistake = useRef(false);
  const used = max === undefined ? 0 : countCharacters(input.value?.trim() ?? '');

  function takeFocus({ currentTarget }: FocusEvent): void {
    if (touchedByMistake.current) currentTarget.blur();
    else setFocused(true);
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {max !== undefined && (
          <Text variant="caption" tone={used > max ? 'danger' : 'quiet'}>
            {t('common.characterCount', { used, max })}
          </Text>
        )}
      </View>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={2}
          {...input}
          onChange={forgetLastPress}
          onTouchEnd={() => (touchedByMistake.current = !isPressMeantFor(id))}
          onFocus={takeFocus}
          onBlur={(event) => {
            touchedByMistake.current = false;
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {!error && hint && (
        <Text variant="hint" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

export type FormFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'error' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.blue, boxShadow: `0 0 0 1px ${colors.blue}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    color: colors.ink,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: SIZE.control * 2.5, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
