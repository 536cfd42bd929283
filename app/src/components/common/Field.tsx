import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../config/theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  /** Shown under the control, until there is an error to show. */
  hint?: string;
  error?: string | null;
}

/** A label above any control, and its hint or error below. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    {children}
    {!!error && (
      <AppText role="alert" variant="small" color="red">
        {error}
      </AppText>
    )}
    {!error && !!hint && (
      <AppText variant="small" color="muted">
        {hint}
      </AppText>
    )}
  </View>
);

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    paddingHorizontal: spacing.md,
  },
  invalid: { borderColor: colors.red },
});

const styles = StyleSheet.create({ field: { gap: 6 } });
