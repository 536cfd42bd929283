import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, colors, typography } from '../../config/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: AppTextProps): ReactElement => (
  <Text
    {...rest}
    style={[variants[variant], { color: colors[color] }, centered && styles.centered, style]}
  />
);

const variants = StyleSheet.create({ ...typography });
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
