import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts, radii, spacing, useTheme } from '../../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <Column style={styles.frame}>
      {!!label && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {!!(error ?? hint) && (
        <Text
          variant="caption"
          color={error ? 'error' : 'textMuted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

export interface TextFieldProps extends TextInputProps, Omit<FieldFrameProps, 'children'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hint, error, leading, trailing, style, onBlur, ...inputProps } = props;
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row
        gap="sm"
        style={[
          styles.box,
          !!trailing && styles.boxWithTrailing,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : idleBorderColor },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label ?? inputProps.placeholder}
          autoCorrect={false}
          maxLength={100}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </FieldFrame>
  );
}

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a text field's props to a react-hook-form field. */
export function useFormText<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>
) {
  const { field, fieldState } = useController(props);
  return {
    ref: field.ref,
    value: field.value as string,
    onChangeText: field.onChange as (text: string) => void,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & TextFieldProps) {
  return <TextField {...useFormText({ control, name })} {...props} />;
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  boxWithTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
