import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const KINDS = {
  done: { icon: 'check-circle', shownMs: 3000 },
  info: { icon: 'information', shownMs: 6000 },
  error: { icon: 'alert-circle', shownMs: 8000 },
} as const;

/** Clears the tab bar, and a screen's pinned button. */
const LIFT = 96;

type ToastKind = keyof typeof KINDS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** `toast('Saved', 'done')`: a passing notice that outlives a change of screen. */
export const useToast = (): ShowToast => {
  const show = useContext(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it');
  return show;
};

export const ToastProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const show = useCallback<ShowToast>((message, kind = 'info') => setToast({ message, kind }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), KINDS[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.layer, { bottom: bottom + LIFT }]}>
        {toast && (
          <View testID="toast" style={styles.toast}>
            <Icon name={KINDS[toast.kind].icon} size={22} color={colors.onFill} />
            <AppText variant="strong" color="onFill" style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        )}
      </View>
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  // Taps pass through, so that a notice never stands between a thumb and Take.
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.night,
    ...shadows.floating,
  },
  message: { flexShrink: 1, maxWidth: 440 },
});
