import { Platform } from 'react-native';
import inCall from 'react-native-incall-manager';
import * as webRtc from 'react-native-webrtc';
import type { Session } from '../types';
import type { MicrophonePermission, VoiceTransport } from './types';
import { createWebRtcLine } from './webRtcLine';

// react-native-webrtc follows the browser's API under types of its own, hence the casts. It plays
// the other end's audio by itself.
export const createVoice = (session: Session): VoiceTransport => ({
  microphonePermission: () =>
    webRtc.permissions.query({ name: 'microphone' }) as Promise<MicrophonePermission>,
  open: async () => {
    const microphone = await webRtc.mediaDevices.getUserMedia({ audio: true });
    inCall.start({ media: 'audio' });
    return createWebRtcLine({
      microphone: microphone as unknown as MediaStream,
      createPeer: ({ iceServers }) =>
        new webRtc.RTCPeerConnection({ iceServers }) as unknown as RTCPeerConnection,
      // Anything but a boolean gives the default route, where `false` would override a headset.
      setSpeaker: on => inCall.setForceSpeakerphoneOn(on || (null as unknown as boolean)),
      release: () => {
        microphone.release();
        inCall.stop();
        // Stopping lets the screen sleep, and an iPhone on duty hears alerts only while it is awake.
        if (Platform.OS === 'ios' && session.get().user?.onDuty) inCall.setKeepScreenOn(true);
      },
    });
  },
});
