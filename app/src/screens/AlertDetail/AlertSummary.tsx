import { ALERT_TYPE_LABELS } from '@caregiver-alerts/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATE_LOOKS, TYPE_ICONS } from '../../components/alerts/alertLooks';
import { AlertStatus } from '../../components/alerts/AlertStatus';
import { AlertTags, PressCount } from '../../components/alerts/AlertTags';
import { AppText, Card, IconDisc, Tag } from '../../components/common';
import { spacing, tones } from '../../config/theme';
import { usePendingSync } from '../../contexts';
import { detailOf } from '../../utils/alertDetail';
import type { Fold } from '../../utils/foldAlerts';
import { placeOf, spotOf } from '../../utils/place';
import { useAge } from '../../utils/useAge';

const LONG_PLACE = 14;

interface AlertSummaryProps {
  fold: Fold;
  /** Smaller, to leave room for a form. */
  brief?: boolean;
}

/** Where, who and what, readable at arm's length. */
export const AlertSummary = ({ fold, brief }: AlertSummaryProps): ReactElement => {
  const [alert] = fold;
  const pending = usePendingSync(alert.id);
  const age = useAge(alert.createdAt);
  const { word, icon, tone } = STATE_LOOKS[alert.state];
  const { ink, tint } = tones[tone];
  const place = placeOf(alert);
  const spot = spotOf(alert);
  return (
    <Card flush testID="alert-summary">
      <View style={[styles.band, { backgroundColor: tint }]}>
        <IconDisc name={TYPE_ICONS[alert.type]} tone={tone} size={32} filled />
        <View style={styles.type}>
          <AppText variant="strong" style={{ color: ink }}>
            {ALERT_TYPE_LABELS[alert.type]}
          </AppText>
          <AppText variant="small" style={{ color: ink }}>
            {age} ago
          </AppText>
        </View>
        <Tag label={word} icon={icon} tone={tone} filled />
      </View>
      <View style={styles.body}>
        <AppText variant={brief || place.length > LONG_PLACE ? 'room' : 'display'}>{place}</AppText>
        {!brief && !!spot && (
          <AppText variant="strong" style={{ color: ink }}>
            {spot}
          </AppText>
        )}
        {!!alert.residentName && (
          <AppText variant={brief ? 'body' : 'heading'}>{alert.residentName}</AppText>
        )}
        {!!alert.detail && <AppText>{detailOf(alert)}</AppText>}
        {!brief && alert.state !== 'untaken' && <AlertStatus alert={alert} />}
        <View style={styles.tags}>
          {!brief && alert.careNoteFlag && (
            <Tag label="Has care notes" icon="note-alert" tone="navy" />
          )}
          <PressCount fold={fold} />
          <AlertTags fold={fold} pending={pending} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  type: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  body: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 2 },
});
