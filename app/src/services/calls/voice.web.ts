import { ignore } from '../timing';
import type { VoiceTransport } from './types';
import { createWebRtcLine } from './webRtcLine';

export const createVoice = (): VoiceTransport => ({
  hasSpeakerSwitch: false,
  microphonePermission: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state,
  open: async () => {
    const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
    const output = new Audio();
    output.autoplay = true;
    return createWebRtcLine({
      microphone,
      createPeer: configuration => {
        const peer = new RTCPeerConnection(configuration);
        peer.ontrack = ({ track }) => (output.srcObject = new MediaStream([track]));
        return peer;
      },
      setSpeaker: ignore,
      release: () => (output.srcObject = null),
    });
  },
});
