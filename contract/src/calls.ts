import type { Refusal } from './session';

export const CALL_LIMITS = {
  ringSec: 30,
  invitesAMinute: 60,
  signalBytes: 32 * 1024,
} as const;

export interface IceServer {
  urls: string | string[];
  username?: string;
  credential?: string;
}

export interface CallRef {
  callId: string;
}

export interface RingingCall extends CallRef {
  iceServers: IceServer[];
}

export interface CallInvite extends RingingCall {
  callerId: string;
  callerName: string;
}

export type CallEndReason = 'hung_up' | 'unanswered' | 'unreachable' | 'lost';

/** WebRTC's offer, answer or one candidate. The server passes it on unread. */
export type CallSignal =
  | { description: { type: 'offer' | 'answer'; sdp: string } }
  | { candidate: { candidate: string; sdpMid: string | null; sdpMLineIndex: number | null } };

export type SocketRefusal = Refusal & { status: number };

export type InviteAnswer = RingingCall | { reason: 'busy' | 'unreachable' };

export interface CallServerEvents {
  'call:invite': (invite: CallInvite) => void;
  /** Accept and Decline go to the caller, and to every phone that was ringing. */
  'call:accept': (call: CallRef) => void;
  'call:decline': (call: CallRef) => void;
  'call:end': (end: CallRef & { reason: CallEndReason }) => void;
  'call:signal': (relayed: CallRef & { signal: CallSignal }) => void;
}

type Answered<Answer = CallRef> = (answer: Answer | SocketRefusal) => void;

export interface CallPhoneEvents {
  'call:invite': (invite: { calleeId: string }, answered: Answered<InviteAnswer>) => void;
  'call:accept': (call: CallRef, answered: Answered) => void;
  'call:decline': (call: CallRef, answered: Answered) => void;
  'call:end': (call: CallRef, answered: Answered) => void;
  'call:signal': (relayed: CallRef & { signal: CallSignal }, answered: Answered) => void;
}
