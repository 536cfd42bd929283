import type { ReactElement } from 'react';
import { EmptyState, Loading } from '../../components/common';
import { useConnection } from '../../contexts';

/** Says that all is quiet only when a list has really come. */
export const AllQuiet = ({ loaded }: { loaded: boolean }): ReactElement => {
  const offline = useConnection() === 'offline';
  if (!loaded && !offline) return <Loading />;
  if (!loaded) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Alerts cannot be loaded"
        detail="Check the Wi-Fi. The app keeps trying."
      />
    );
  }
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'bell-check'}
      title="No active alerts."
      detail={
        offline
          ? 'New calls cannot reach this device until it reconnects.'
          : 'A call appears here the moment a resident asks for help.'
      }
    />
  );
};
