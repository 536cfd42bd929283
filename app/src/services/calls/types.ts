import type { CallEndReason, CallSignal, IceServer } from '@caregiver-alerts/contract';

export interface LineEvents {
  onSignal(signal: CallSignal): void;
  onConnected(): void;
  onFailed(): void;
}

/** The audio of one call. It holds the microphone until it is closed. */
export interface VoiceLine {
  /** Gets ready to offer, or to receive an offer. */
  prepare(iceServers: IceServer[], events: LineEvents): void;
  offer(): void;
  receive(signal: CallSignal): void;
  setMuted(muted: boolean): void;
  setSpeaker(on: boolean): void;
  close(): void;
}

export type MicrophonePermission = 'granted' | 'denied' | 'prompt';

export interface VoiceTransport {
  microphonePermission(): Promise<MicrophonePermission>;
  /** Asks for the microphone, and rejects without it. */
  open(): Promise<VoiceLine>;
}

/** Why a call did not happen, or did not end by choice. */
export type CallProblem =
  | Exclude<CallEndReason, 'hung_up'>
  | 'busy'
  | 'declined'
  | 'offline'
  | 'microphone'
  | 'no_audio'
  | 'refused';

export interface Call {
  /** Tells one call from the next, even before the server has named it. */
  key: string;
  peerName: string;
  phase: 'calling' | 'incoming' | 'connecting' | 'connected' | 'ended';
  muted: boolean;
  speaker: boolean;
  /** By the server's clock. */
  connectedAt?: number;
  problem?: CallProblem;
  /** The server's own words, when it refused. */
  refusal?: string;
}
