import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';

interface CardProps extends ViewProps {
  /** No padding, for rows that reach the card's edges. */
  flush?: boolean;
}

export const Card = ({ flush, style, ...rest }: CardProps): ReactElement => (
  <View {...rest} style={[styles.card, flush ? styles.flush : styles.padded, style]} />
);

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
});
