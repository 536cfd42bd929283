import type { Alert, AlertState, AlertType } from '@caregiver-alerts/contract';
import type { IconName } from '../../config/icons';
import { colors, type Tone } from '../../config/theme';

export const TYPE_ICONS: Record<AlertType, IconName> = {
  pendant: 'necklace',
  pull_cord: 'gesture-swipe-down',
  fall: 'account-injury',
  check_in_missed: 'clock-alert',
  maintenance: 'wrench',
  other: 'bell-ring',
  trouble: 'alert',
};

interface StateLook {
  word: string;
  icon: IconName;
  tone: Tone;
  stripe: string;
}

export const STATE_LOOKS: Record<AlertState, StateLook> = {
  untaken: { word: 'Untaken', icon: 'bell-ring', tone: 'red', stripe: colors.red },
  taken: { word: 'Taken', icon: 'run-fast', tone: 'amber', stripe: colors.amberFill },
  closed: { word: 'Closed', icon: 'check', tone: 'grey', stripe: colors.line },
};

/** Where to go: "Room 204", or the location for a device that is no resident's. */
export const placeOf = ({ room, locationLabel }: Pick<Alert, 'room' | 'locationLabel'>): string => {
  if (!room) return locationLabel;
  return /^\p{L}{3}/u.test(room) ? room : `Room ${room}`;
};

/** The location, where it says more than the place does. */
export const spotOf = (alert: Alert): string | null =>
  [placeOf(alert), alert.room].includes(alert.locationLabel) ? null : alert.locationLabel;
