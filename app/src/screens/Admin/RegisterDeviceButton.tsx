import type { Alert } from '@caregiver-alerts/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common';
import { useIsManager } from '../../utils/sessionHooks';

/** On the Detail of an "Unknown device" alert. */
export const RegisterDeviceButton = ({ alert }: { alert: Alert }): ReactElement | null => {
  const navigation = useNavigation();
  const { locationId, externalDeviceId } = alert;
  if (!useIsManager() || locationId !== null || !externalDeviceId) return null;
  return (
    <Button
      label="Register this device"
      variant="secondary"
      icon="plus"
      onPress={() =>
        navigation.navigate('AdminRecord', { list: 'devices', prefill: { externalDeviceId } })
      }
    />
  );
};
