import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/common';
import { colors, sizes, spacing } from '../../config/theme';
import { useAlertCounts } from '../../contexts';
import { useCall } from '../../contexts/CallsContext';
import { rootNavigation } from '../../navigation/container';
import type { Call } from '../../services/calls/types';
import { CallControls } from './CallControls';
import { CallPanel } from './CallPanel';
import { describeCall } from './callWords';

const CallBar = ({ call, onOpen }: { call: Call; onOpen?: () => void }): ReactElement => (
  <View testID="call-bar" style={styles.bar}>
    <Touchable disabled={!onOpen} onPress={onOpen} style={styles.words}>
      <AppText variant="label" color="onFill" numberOfLines={1}>
        {call.peerName}
      </AppText>
      <AppText variant="small" color="onNightMuted" numberOfLines={1}>
        {describeCall(call).status}
      </AppText>
    </Touchable>
    <CallControls call={call} compact />
  </View>
);

const onNavigation = (listener: () => void) => rootNavigation.addListener('state', listener);
const isCallShowing = () =>
  rootNavigation.isReady() && rootNavigation.getCurrentRoute()?.name === 'Call';

/** Keeps a call in reach on every other screen. Before duty is chosen, it is the only call screen. */
export const CallAway = (): ReactElement | null => {
  const call = useCall();
  const showing = useSyncExternalStore(onNavigation, isCallShowing);
  if (!call || showing) return null;
  const canOpen =
    rootNavigation.isReady() && rootNavigation.getRootState()?.routeNames.includes('Call');
  return (
    <CallBar call={call} onOpen={canOpen ? () => rootNavigation.navigate('Call') : undefined} />
  );
};

/** A call needs no unlocking, and gives way to the lock's list while an alert is untaken. */
export const CallOverLock = ({ children }: { children: ReactNode }): ReactElement => {
  const call = useCall();
  const { untaken } = useAlertCounts();
  if (call && untaken === 0) return <CallPanel call={call} />;
  return (
    <>
      {call && <CallBar call={call} />}
      {children}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingRight: spacing.md, backgroundColor: colors.night },
  words: {
    flex: 1,
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
