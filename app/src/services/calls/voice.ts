import * as webRtc from 'react-native-webrtc';
import { device } from '../platform';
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
    device.callAudio.begin();
    return createWebRtcLine({
      microphone: microphone as unknown as MediaStream,
      createPeer: ({ iceServers }) =>
        new webRtc.RTCPeerConnection({ iceServers }) as unknown as RTCPeerConnection,
      setSpeaker: device.callAudio.setSpeaker,
      release: () => {
        microphone.release();
        device.callAudio.end(!!session.get().user?.onDuty);
      },
    });
  },
});
