import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { controlStyles, Field, type FieldProps } from './Field';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

interface SelectProps extends FieldProps {
  /** The empty string while nothing is chosen. */
  value: string;
  options: readonly Choice[];
  onChange: (value: string) => void;
  /** The words for "nothing chosen". Without it, that is not offered. */
  placeholder?: string;
}

export const Select = ({
  value,
  options,
  onChange,
  placeholder,
  ...field
}: SelectProps): ReactElement => (
  <Field {...field}>
    <View style={[controlStyles.box, styles.box, !!field.error && controlStyles.invalid]}>
      <Picker
        accessibilityLabel={field.label}
        prompt={field.label}
        selectedValue={value}
        onValueChange={chosen => onChange(chosen)}
        dropdownIconColor={colors.muted}
        itemStyle={controlStyles.text}
        style={Platform.OS === 'web' ? [controlStyles.text, styles.web] : styles.native}
      >
        {placeholder !== undefined && <Picker.Item value="" label={placeholder} />}
        {options.map(option => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </View>
  </Field>
);

const styles = StyleSheet.create({
  box: { justifyContent: 'center', paddingRight: spacing.sm },
  native: { color: colors.text },
  web: {
    width: '100%',
    minHeight: sizes.target,
    borderWidth: 0,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
