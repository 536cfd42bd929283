import { type ReactElement, useEffect, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertList } from '../../components/alerts/AlertList';
import {
  CannotSoundBanner,
  OffDutyBanner,
  OfflineBanner,
} from '../../components/alerts/DeliveryBanners';
import { AppText, Button, IconDisc } from '../../components/common';
import { sizes, spacing } from '../../config/theme';
import { useAlerts, useLock } from '../../contexts';
import { foldAlerts } from '../../utils/foldAlerts';
import { AllQuiet } from '../Activity/AllQuiet';

const OPEN_STATES = ['untaken', 'taken'] as const;

/** Hides every name, and still shows where help is needed and lets a call be taken. */
export const LockScreen = (): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  const { authenticates, unlock } = useLock();
  const { alerts, pending, loaded } = useAlerts();
  const sections = useMemo(() => foldAlerts(alerts, pending), [alerts, pending]);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View testID="lock-screen" style={[styles.screen, { paddingBottom: bottom }]}>
      <AlertList
        sections={sections}
        states={OPEN_STATES}
        concealed
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.title}>
              <IconDisc name="lock" filled />
              <View style={styles.words}>
                <AppText role="heading" variant="title" color="navy">
                  Locked
                </AppText>
                <AppText variant="small" color="muted">
                  Names are hidden. Calls can still be taken.
                </AppText>
              </View>
            </View>
            <OfflineBanner />
            <CannotSoundBanner />
            <OffDutyBanner />
          </View>
        }
        ListEmptyComponent={<AllQuiet loaded={loaded} />}
      />
      <Button
        label={authenticates ? 'Unlock' : 'Show names'}
        onPress={() => void unlock()}
        style={styles.unlock}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
  },
  words: { flex: 1 },
  unlock: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
