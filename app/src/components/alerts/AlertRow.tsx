import { type Alert, ALERT_TYPE_LABELS } from '@caregiver-alerts/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';
import { usePendingSync, useUser } from '../../contexts';
import { rootNavigation } from '../../navigation/container';
import { detailOf } from '../../utils/alertDetail';
import { type Fold, otherPressIds } from '../../utils/foldAlerts';
import { placeOf, spotOf } from '../../utils/place';
import { useAge } from '../../utils/useAge';
import { AppText, Button, IconDisc, Touchable } from '../common';
import { STATE_LOOKS, TYPE_ICONS } from './alertLooks';
import { AlertStatus } from './AlertStatus';
import { AlertTags, PressCount } from './AlertTags';
import { TakeButton } from './TakeButton';

/** A longer place is set smaller, so that it wraps between its words. */
const SHORT_PLACE = 10;
const STRIPE = 5;

/** As room for text runs out the disc shrinks, and then the action moves under the words. */
export type RowFit = 'roomy' | 'compact' | 'stacked';

interface AlertRowProps {
  fold: Fold;
  /** For the lock screen: where and what only, and no way into the rest of the app. */
  concealed?: boolean;
  fit: RowFit;
  onTakePressed: () => void;
}

const TypeAndAge = ({ alert }: { alert: Alert }): ReactElement => {
  const age = useAge(alert.createdAt);
  const urgent = alert.state === 'untaken';
  return (
    <AppText
      variant={urgent ? 'label' : 'small'}
      color={urgent ? 'red' : 'muted'}
      style={styles.shrinks}
    >
      {ALERT_TYPE_LABELS[alert.type]} · {age}
    </AppText>
  );
};

const Row = ({ fold, concealed, fit, onTakePressed }: AlertRowProps): ReactElement => {
  const [alert] = fold;
  const pending = usePendingSync(alert.id);
  const isMine = useUser().id === alert.ownerId;
  const { tone, stripe } = STATE_LOOKS[alert.state];
  const place = placeOf(alert);
  const closed = alert.state === 'closed';
  const aside = [spotOf(alert), !concealed && detailOf(alert)].filter(Boolean).join(' · ');
  const stacked = fit === 'stacked';
  const Body = concealed ? View : Touchable;
  const open = () => rootNavigation.navigate('AlertDetail', { alertId: alert.id });

  return (
    <View testID={`alert-row-${alert.id}`} style={[styles.row, !stacked && styles.sideBySide]}>
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      <Body style={[styles.body, !stacked && styles.fill]} {...(!concealed && { onPress: open })}>
        <IconDisc name={TYPE_ICONS[alert.type]} tone={tone} size={fit === 'roomy' ? 44 : 32} />
        <View style={styles.words}>
          <View style={styles.wrapping}>
            <AppText
              style={styles.shrinks}
              variant={closed || place.length > SHORT_PLACE ? 'heading' : 'room'}
              color={closed ? 'muted' : 'text'}
              numberOfLines={3}
            >
              {place}
            </AppText>
            <PressCount fold={fold} />
          </View>
          {!concealed && !!alert.residentName && (
            <AppText color={closed ? 'muted' : 'text'} numberOfLines={2}>
              {alert.residentName}
            </AppText>
          )}
          {!!aside && (
            <AppText variant="small" color="muted" numberOfLines={3}>
              {aside}
            </AppText>
          )}
          <View style={styles.wrapping}>
            <TypeAndAge alert={alert} />
            <AlertTags fold={fold} pending={pending} />
          </View>
          {alert.state !== 'untaken' && <AlertStatus alert={alert} concealed={concealed} />}
          {pending === 'release' && (
            <AppText variant="small" color="muted">
              Release queued. Nobody has been told yet.
            </AppText>
          )}
        </View>
      </Body>
      {alert.state === 'untaken' && (
        <View style={stacked ? styles.actionBelow : styles.action}>
          <TakeButton fold={fold} pill onPressed={onTakePressed} />
        </View>
      )}
      {alert.state === 'taken' && isMine && !pending && !concealed && (
        <View style={stacked ? styles.actionBelow : styles.action}>
          <Button
            label="Close"
            accessibleName={`Close ${place}`}
            variant="secondary"
            pill
            onPress={() =>
              rootNavigation.navigate('CloseAlert', {
                alertId: alert.id,
                alsoIds: otherPressIds(fold),
              })
            }
          />
        </View>
      )}
    </View>
  );
};

/** Folds are rebuilt on every change, but an unchanged alert stays the same object. */
export const AlertRow = memo(
  Row,
  (before, after) =>
    before.concealed === after.concealed &&
    before.fit === after.fit &&
    before.onTakePressed === after.onTakePressed &&
    before.fold.length === after.fold.length &&
    before.fold.every((alert, index) => alert === after.fold[index]),
);

const styles = StyleSheet.create({
  row: {
    paddingLeft: STRIPE,
    marginBottom: 10,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE },
  body: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 10,
  },
  words: { flex: 1, gap: 2 },
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  shrinks: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingRight: 10 },
  actionBelow: { paddingHorizontal: 10, paddingBottom: 10 },
});
