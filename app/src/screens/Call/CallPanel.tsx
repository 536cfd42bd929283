import { ALERT_TYPE_LABELS, isInMyGroups } from '@caregiver-alerts/contract';
import type { ReactElement } from 'react';
import { Linking, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Avatar, Banner, Button } from '../../components/common';
import { colors, spacing } from '../../config/theme';
import { useAlerts, useNow, useUser } from '../../contexts';
import { showActivity } from '../../navigation/container';
import type { Call } from '../../services/calls/types';
import { placeOf } from '../../utils/place';
import { CallControls } from './CallControls';
import { describeCall, formatTalkTime } from './callWords';

/** The resident who has waited longest, since this screen covers Activity. */
const WaitingAlert = (): ReactElement | null => {
  const user = useUser();
  const alert = useAlerts().alerts.find(one => one.state === 'untaken' && isInMyGroups(one, user));
  if (!alert) return null;
  return (
    <Banner
      filled
      icon="bell-ring"
      title={`${placeOf(alert)} · ${ALERT_TYPE_LABELS[alert.type]}`}
      detail="Untaken"
      action={{ label: 'Show', onPress: showActivity }}
    />
  );
};

const TalkTime = ({ since }: { since: number }): ReactElement => (
  <AppText color="onNightMuted" style={styles.time}>
    {formatTalkTime(useNow(1000) - since)}
  </AppText>
);

export const CallPanel = ({ call }: { call: Call }): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  const { status, advice } = describeCall(call);
  return (
    <View testID="call-screen" style={[styles.panel, { paddingBottom: bottom + spacing.xxl }]}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
        <WaitingAlert />
        <View style={styles.who}>
          <Avatar name={call.peerName} size={104} />
          <AppText role="heading" variant="title" color="onFill" centered numberOfLines={3}>
            {call.peerName}
          </AppText>
          <AppText role="status" variant="heading" color="onNightMuted" centered>
            {status}
          </AppText>
          {call.phase === 'connected' && !!call.connectedAt && (
            <TalkTime since={call.connectedAt} />
          )}
          {!!advice && (
            <AppText color="onNightMuted" centered>
              {advice}
            </AppText>
          )}
          {call.problem === 'microphone' && Platform.OS !== 'web' && (
            <Button label="Open settings" variant="light" onPress={() => Linking.openSettings()} />
          )}
        </View>
      </ScrollView>
      <View style={styles.column}>
        <CallControls call={call} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.night },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  who: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
});
