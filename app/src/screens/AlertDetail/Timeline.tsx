import type { AlertEvent, AlertEventKind } from '@caregiver-alerts/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc, RowGroup } from '../../components/common';
import type { IconName } from '../../config/icons';
import { colors, spacing, type Tone } from '../../config/theme';
import { useTimezone } from '../../utils/sessionHooks';
import { formatExactClock } from '../../utils/time';
import { toSteps } from './describe';

const KINDS: Record<AlertEventKind, { word: string; icon: IconName; tone: Tone }> = {
  created: { word: 'Created', icon: 'bell-ring', tone: 'red' },
  notified: { word: 'Notified', icon: 'send', tone: 'navy' },
  reminded: { word: 'Reminded', icon: 'bell', tone: 'grey' },
  escalated: { word: 'Escalated', icon: 'arrow-up-bold', tone: 'red' },
  taken: { word: 'Taken', icon: 'run-fast', tone: 'amber' },
  released: { word: 'Released', icon: 'undo', tone: 'red' },
  closed: { word: 'Closed', icon: 'check', tone: 'green' },
};

export const Timeline = ({ events }: { events: AlertEvent[] }): ReactElement => {
  const timezone = useTimezone();
  const steps = toSteps(events);
  return (
    <RowGroup caption="Timeline">
      <View role="list" testID="timeline" style={styles.steps}>
        {steps.map(({ first, last, count }, index) => {
          const { word, icon, tone } = KINDS[first.kind];
          return (
            <View role="listitem" key={first.id} style={styles.step}>
              <View style={styles.track}>
                <IconDisc name={icon} tone={tone} size={28} />
                {index < steps.length - 1 && <View style={styles.thread} />}
              </View>
              <View style={styles.words}>
                <View style={styles.headline}>
                  <AppText variant="label" style={styles.what}>
                    {word}
                    {count > 1 && ` ${count} times`}
                    {!!first.actorName && ` by ${first.actorName}`}
                  </AppText>
                  <AppText variant="small" color="muted">
                    {formatExactClock(first.at, timezone)}
                    {count > 1 && ` – ${formatExactClock(last.at, timezone)}`}
                  </AppText>
                </View>
                {!!first.detail && (
                  <AppText variant="small" color="muted">
                    {first.detail}
                  </AppText>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  steps: { padding: spacing.lg, paddingBottom: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  thread: { flex: 1, width: 2, backgroundColor: colors.line },
  words: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  what: { flexShrink: 1 },
});
