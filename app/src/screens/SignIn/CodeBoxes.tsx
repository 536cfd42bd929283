import { LIMITS } from '@caregiver-alerts/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, controlStyles } from '../../components/common';
import { colors, spacing } from '../../config/theme';

interface CodeBoxesProps {
  code: string;
  invalid: boolean;
  onChange: (digits: string) => void;
}

/** Six boxes over one real input, so that pasting, autofill and deleting all work as usual. */
export const CodeBoxes = ({ code, invalid, onChange }: CodeBoxesProps): ReactElement => {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LIMITS.codeDigits }, (_, index) => (
          <View
            key={index}
            style={[
              controlStyles.box,
              styles.box,
              focused && index === code.length && styles.next,
              invalid && controlStyles.invalid,
            ]}
          >
            <AppText variant="room" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, LIMITS.codeDigits))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center' },
  next: { borderWidth: 2, borderColor: colors.blue },
  // iOS sends no touches to a view that is fully clear.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
