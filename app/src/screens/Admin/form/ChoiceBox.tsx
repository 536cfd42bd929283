import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../config/theme';

interface ChoiceBoxProps {
  label: string;
  children: ReactNode;
}

/** Frames rows that sit inside a form's card. */
export const ChoiceBox = ({ label, children }: ChoiceBoxProps): ReactElement => (
  <View role="group" aria-label={label} style={styles.box}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
