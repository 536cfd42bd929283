import { type ReactElement, type Ref, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

export interface TapShieldHandle {
  raise: () => void;
}

/**
 * A taken row leaves, and the next slides under the thumb. This swallows the second half of a
 * double tap, which would otherwise take, and silence, another resident's call unseen.
 */
export const TapShield = ({ ref }: { ref: Ref<TapShieldHandle> }): ReactElement | null => {
  const [raised, setRaised] = useState(false);
  useImperativeHandle(ref, () => ({ raise: () => setRaised(true) }), []);
  useEffect(() => {
    if (!raised) return;
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raised]);
  return raised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
};
