import type { AlertState, AlertType } from '@caregiver-alerts/contract';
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
