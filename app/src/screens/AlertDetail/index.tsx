import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/alerts/DeliveryBanners';
import { AppText, EmptyState, Loading, Screen } from '../../components/common';
import { sizes, spacing } from '../../config/theme';
import { useAlerts, useConnection, useUser } from '../../contexts';
import type { RootScreenProps } from '../../navigation/routes';
import { foldAround } from '../../utils/foldAlerts';
import { useIsDesk } from '../../utils/useIsDesk';
import { AlertFacts } from './AlertFacts';
import { AlertSummary } from './AlertSummary';
import { MainActions, mayActOn } from './MainActions';
import { NotifiedPeople } from './NotifiedPeople';
import { OtherActions } from './OtherActions';
import { Timeline } from './Timeline';
import { useAlertHistory } from './useAlertHistory';

const AlertDetail = ({ alertId }: { alertId: string }): ReactElement => {
  const isDesk = useIsDesk();
  const offline = useConnection() === 'offline';
  const user = useUser();
  const { alerts, pending } = useAlerts();
  const { alert, history, error } = useAlertHistory(alertId);
  // The summary and Take answer the tap; the rest follows a frame later.
  const settled = useDeferredValue(true, false);
  const unavailable = offline ? 'It will load when the connection is back.' : error;

  if (!alert) {
    return (
      <Screen title="Alert" back>
        {unavailable ? (
          <EmptyState icon="alert-circle" title="This alert cannot be shown" detail={unavailable} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  const fold = foldAround(alert, alerts, pending);
  const mainActions = mayActOn(alert, user) && <MainActions fold={fold} />;
  const column = [styles.stack, isDesk && styles.half];
  return (
    <Screen
      title="Alert"
      back
      maxWidth={isDesk ? sizes.desk : sizes.column}
      footer={!isDesk && mainActions}
    >
      <OfflineBanner />
      <View style={[styles.stack, isDesk && styles.sideBySide]}>
        <View style={column}>
          <AlertSummary fold={fold} />
          {isDesk && mainActions}
          {settled && <OtherActions alert={alert} />}
          {settled && <AlertFacts fold={fold} />}
        </View>
        <View style={column}>
          {history && <NotifiedPeople people={history.notified} />}
          {history && <Timeline events={history.events} />}
          {settled && !history && !unavailable && <Loading />}
          {!history && !!unavailable && (
            <AppText variant="small" color="muted" centered>
              The timeline needs the server. {unavailable}
            </AppText>
          )}
        </View>
      </View>
    </Screen>
  );
};

// A notification can swap the alert under this screen; the key drops the last one's history.
export const AlertDetailScreen = ({ route }: RootScreenProps<'AlertDetail'>): ReactElement => (
  <AlertDetail key={route.params.alertId} alertId={route.params.alertId} />
);

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row', gap: spacing.xl },
  half: { flex: 1 },
});
