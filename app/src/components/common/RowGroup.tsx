import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface RowGroupProps {
  caption?: string;
  /** A muted line under the card. */
  note?: string;
  children: ReactNode;
}

/** A captioned card of rows, with a line between each two. */
export const RowGroup = ({ caption, note, children }: RowGroupProps): ReactElement => (
  <View style={styles.group}>
    {!!caption && (
      <AppText role="heading" variant="label" color="muted" style={styles.aside}>
        {caption}
      </AppText>
    )}
    <Card flush>
      <View style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={isValidElement(row) ? row.key : index} style={styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </Card>
    {!!note && (
      <AppText variant="small" color="muted" style={styles.aside}>
        {note}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  aside: { paddingHorizontal: spacing.xs },
  // Each row pulls itself over the last one's line, so a row that renders nothing leaves no mark.
  rows: { marginBottom: -1, paddingTop: 1 },
  divided: { marginTop: -1, borderBottomWidth: 1, borderBottomColor: colors.line },
});
