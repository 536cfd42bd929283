import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc, Touchable } from '../../components/common';
import type { IconName } from '../../config/icons';
import { sizes, spacing, type Tone } from '../../config/theme';
import { calls } from '../../contexts/CallsContext';
import type { Call } from '../../services/calls/types';

interface Control {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  /** Set for a switch. */
  on?: boolean;
}

const controlsFor = ({ phase, muted, speaker }: Call): Control[] => {
  const hangUp = { icon: 'phone-hangup', tone: 'red', onPress: calls.hangUp } as const;
  if (phase === 'ended') return [{ ...hangUp, label: 'Close', icon: 'close', tone: 'grey' }];
  if (phase === 'incoming') {
    return [
      { ...hangUp, label: 'Decline' },
      { label: 'Accept', icon: 'phone', tone: 'green', onPress: () => void calls.accept() },
    ];
  }
  const mute: Control = {
    label: 'Mute',
    icon: muted ? 'microphone-off' : 'microphone',
    tone: 'blue',
    on: muted,
    onPress: () => calls.setMuted(!muted),
  };
  const loud: Control = {
    label: 'Speaker',
    icon: speaker ? 'volume-high' : 'volume-low',
    tone: 'blue',
    on: speaker,
    onPress: () => calls.setSpeaker(!speaker),
  };
  return [mute, loud, { ...hangUp, label: 'Hang up' }];
};

interface CallControlsProps {
  call: Call;
  /** Small and without captions, for the bar. */
  compact?: boolean;
}

export const CallControls = ({ call, compact }: CallControlsProps): ReactElement => (
  <View style={[styles.controls, !compact && styles.spread]}>
    {controlsFor(call).map(({ label, icon, tone, on, onPress }) => (
      <Touchable
        key={label}
        role={on === undefined ? 'button' : 'switch'}
        aria-label={label}
        aria-checked={on}
        onPress={onPress}
        style={styles.control}
      >
        <IconDisc name={icon} tone={tone} size={compact ? 40 : 72} filled={on ?? true} />
        {!compact && (
          <AppText variant="label" color="onFill">
            {label}
          </AppText>
        )}
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  spread: { justifyContent: 'space-evenly' },
  control: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
