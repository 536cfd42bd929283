import type { Alert } from '@caregiver-alerts/contract';
import type { ReactElement } from 'react';
import { useUser } from '../../contexts';
import { useAge } from '../../utils/useAge';
import { AppText } from '../common';

interface AlertStatusProps {
  alert: Alert;
  /** Leaves out every name. */
  concealed?: boolean;
}

/** Who has a taken alert and for how long, or how a closed one ended. */
export const AlertStatus = ({ alert, concealed }: AlertStatusProps): ReactElement => {
  const elapsed = useAge(alert.closedAt ?? alert.takenAt ?? alert.createdAt);
  const isMine = useUser().id === alert.ownerId;
  if (alert.state === 'closed') {
    return (
      <AppText variant="small" color="muted" numberOfLines={3}>
        {`Closed ${elapsed} ago\n${alert.reasonLabel}`}
      </AppText>
    );
  }
  const colleague = concealed ? 'a colleague' : alert.ownerName;
  return (
    <AppText variant="label" color="amber" numberOfLines={3}>
      Taken by {isMine ? 'you' : colleague} · {elapsed}
    </AppText>
  );
};
