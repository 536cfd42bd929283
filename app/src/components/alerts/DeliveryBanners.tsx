import type { ReactElement } from 'react';
import { useConnection, useReadiness } from '../../contexts';
import { Banner } from '../common';

export const OfflineBanner = (): ReactElement | null =>
  useConnection() === 'offline' ? (
    <Banner tone="amber" icon="cloud-off-outline" title="Offline – showing last known state" />
  ) : null;

/** Stays for as long as this device cannot sound an alarm. */
export const CannotSoundBanner = (): ReactElement | null => {
  const { blocker, fix } = useReadiness();
  if (!blocker) return null;
  return (
    <Banner
      filled
      icon="volume-off"
      title={blocker.advice}
      action={{ label: blocker.fixLabel, onPress: () => void fix(blocker.id) }}
    />
  );
};
