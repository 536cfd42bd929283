import type Sound from 'react-native-sound';
import type { CallAudio } from '../../calls/callAudio';
import type { NativeModules } from '../../platform/nativeModules';
import { type Tone, toneFile } from '../tones';

export interface Player {
  /** False if the tone is left to the notification. */
  play(tone: Tone): Promise<boolean>;
  stop(tone: Tone): void;
}

/** The tones that silent mode must not mute. Calls and messages respect it. */
const INSISTENT: Tone[] = ['alarm', 'warning', 'chime'];
/** Tones that are asked for together, as for a burst of calls, start once. */
const TOGETHER_MS = 500;

/** Plays on Android's alarm stream, and past an iPhone's mute switch while the app is in front. */
export const createPlayer = (
  { os, Sound, appState, clock }: NativeModules,
  callAudio: CallAudio,
): Player => {
  const playing = new Map<Tone, { sound: Promise<Sound | null>; since: number }>();
  // Mixing, because a player that takes the audio focus is paused by whatever takes it next.
  if (os === 'android') Sound.setCategory('Alarm', true);

  // A fresh player each time: one that has met an error stays silent for good.
  const start = (tone: Tone): Promise<Sound | null> =>
    new Promise(resolve => {
      // Each time, since a call changes it. Not mixing: the library then adds a Bluetooth option,
      // for which iOS refuses the whole category, and the mute switch silences the alarm.
      if (os === 'ios' && !callAudio.isInCall()) Sound.setCategory('Playback', false);
      const sound: Sound = new Sound(toneFile(tone), Sound.MAIN_BUNDLE, error => {
        if (error) return resolve(null);
        resolve(sound.play(() => sound.release()));
        if (tone === 'alarm' && playing.has(tone)) {
          callAudio.makeWayForAlarm(1000 * sound.getDuration());
        }
      });
    });
  const stop = (tone: Tone): void => {
    void playing.get(tone)?.sound.then(sound => sound?.stop().release());
    playing.delete(tone);
  };

  const restart = (tone: Tone): Promise<Sound | null> => {
    stop(tone);
    const sound = start(tone).catch(() => null);
    playing.set(tone, { sound, since: clock.now() });
    return sound;
  };
  callAudio.onAlarmCut(() => playing.has('alarm') && restart('alarm'));

  return {
    stop: tone => {
      stop(tone);
      if (tone === 'alarm') callAudio.makeWayForAlarm(0);
    },
    play: async tone => {
      if (!INSISTENT.includes(tone)) return false;
      if (os === 'ios' && appState.currentState !== 'active') return false;
      const current = playing.get(tone);
      const isTogether = current && Math.abs(clock.now() - current.since) < TOGETHER_MS;
      return (await (isTogether ? current.sound : restart(tone))) !== null;
    },
  };
};
