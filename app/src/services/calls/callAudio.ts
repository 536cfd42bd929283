import type { NativeModules } from '../platform/nativeModules';
import { createTimer } from '../timing';
import { holdMicrophone } from './microphoneService';

/** The phone's one audio route, which a call and the alarm have to share. */
export interface CallAudio {
  /** Call it once the microphone has been granted. */
  begin(): void;
  end(onDuty: boolean): void;
  isInCall(): boolean;
  setSpeaker(on: boolean): void;
  /** An alarm plays wherever the call does, so the call is on the loudspeaker for this long. */
  makeWayForAlarm(ms: number): void;
}

export const createCallAudio = (native: NativeModules): CallAudio => {
  const { os, inCall, clock } = native;
  let call: { speaker: boolean; releaseMicrophone?: () => void } | undefined;

  const route = (): void => {
    // Outside a call this would put an iPhone's audio back in the earpiece.
    if (!call) return;
    // Anything but a boolean gives the default route, where `false` would override a headset.
    inCall.setForceSpeakerphoneOn(call.speaker || alarm.isSet() || (null as unknown as boolean));
  };
  const alarm = createTimer(clock, route);

  return {
    isInCall: () => call !== undefined,
    begin: () => {
      if (call) return;
      inCall.start({ media: 'audio' });
      call = {
        speaker: false,
        ...(os === 'android' && { releaseMicrophone: holdMicrophone(native) }),
      };
      route();
    },
    end: onDuty => {
      call?.releaseMicrophone?.();
      call = undefined;
      inCall.stop();
      // Stopping lets the screen sleep, and an iPhone on duty hears alerts only while it is awake.
      if (os === 'ios' && onDuty) inCall.setKeepScreenOn(true);
    },
    setSpeaker: on => {
      if (call) call.speaker = on;
      route();
    },
    makeWayForAlarm: ms => {
      if (ms > 0) alarm.set(ms);
      else alarm.clear();
      route();
    },
  };
};
