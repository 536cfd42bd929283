import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { controlStyles, Field, type FieldProps } from './Field';
import { Icon } from './Icon';

type TextFieldProps = FieldProps & TextInputProps;

export const TextField = ({
  label,
  hint,
  error,
  style,
  ...input
}: TextFieldProps): ReactElement => (
  <Field label={label} hint={hint} error={error}>
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      {...input}
      style={[
        controlStyles.box,
        controlStyles.text,
        input.multiline && styles.multiline,
        !!error && controlStyles.invalid,
        style,
      ]}
    />
  </Field>
);

interface SearchFieldProps {
  /** The accessible name, and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField = ({ label, value, onChangeText }: SearchFieldProps): ReactElement => (
  <View style={styles.search}>
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChangeText}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      style={[controlStyles.box, controlStyles.text, styles.searchInput]}
    />
    <View style={styles.searchIcon}>
      <Icon name="magnify" size={22} color={colors.muted} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  multiline: { minHeight: 120, paddingVertical: spacing.md, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 42, borderColor: colors.line },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
});
