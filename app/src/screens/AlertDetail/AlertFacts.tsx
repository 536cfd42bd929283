import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, RowGroup } from '../../components/common';
import { spacing } from '../../config/theme';
import type { Fold } from '../../utils/foldAlerts';
import { useTimezone } from '../../utils/sessionHooks';
import { formatClock, formatDayAndClock } from '../../utils/time';
import { describePress } from './describe';

export const AlertFacts = ({ fold }: { fold: Fold }): ReactElement => {
  const [alert] = fold;
  const timezone = useTimezone();
  const created = [formatDayAndClock(alert.createdAt, timezone), describePress(alert)];
  const lastPress = Math.max(...fold.map(({ createdAt }) => Date.parse(createdAt)));
  const facts = {
    Location: alert.locationLabel,
    Created: created.filter(Boolean).join(' · '),
    Presses: fold.length > 1 && `${fold.length}, the last at ${formatClock(lastPress, timezone)}`,
    Owner: alert.ownerName ?? 'Nobody yet',
    Reason: alert.reasonLabel,
    Notes: alert.notes,
  };
  return (
    <RowGroup caption="Details">
      {Object.entries(facts).map(
        ([label, value]) =>
          !!value && (
            <View key={label} style={styles.fact}>
              <AppText color="muted" style={styles.label}>
                {label}
              </AppText>
              <AppText selectable style={styles.value}>
                {value}
              </AppText>
            </View>
          ),
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { minWidth: 72 },
  value: { flex: 1 },
});
