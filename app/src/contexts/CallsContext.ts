import { createCalls } from '../services/calls/calls';
import type { Call } from '../services/calls/types';
import { createVoice } from '../services/calls/voice';
import { thisPhone } from '../services/thisPhone';
import { systemClock } from '../services/timing';
import { useStorePart } from './PhoneContext';

// Started as the bundle loads, so that a pocketed phone rings with no screen mounted.
export const calls = createCalls(thisPhone, createVoice(thisPhone.session), systemClock);

export const useCall = (): Call | null => useStorePart(calls, state => state.call);

export const useMicrophoneDenied = (): boolean =>
  useStorePart(calls, state => state.microphoneDenied);
