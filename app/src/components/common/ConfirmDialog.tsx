import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null for a notice that has only one button. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** `if (await confirm({ … }))`. React Native's own `Alert` does nothing in a browser. */
export const useConfirm = (): Confirm => {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it');
  return confirm;
};

interface ConfirmProviderProps {
  /** Keeps questions waiting, since they may name a resident. */
  hidden?: boolean;
  children: ReactNode;
}

export const ConfirmProvider = ({ hidden, children }: ConfirmProviderProps): ReactElement => {
  const [waiting, setWaiting] = useState<(Question & { resolve: (yes: boolean) => void })[]>([]);
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setWaiting(all => [...all, { ...question, resolve }])),
    [],
  );
  const [asked] = waiting;
  const answer = (yes: boolean) => {
    asked?.resolve(yes);
    setWaiting(all => all.filter(question => question !== asked));
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && !hidden && (
        <Modal transparent aria-label={asked.title} onRequestClose={() => answer(false)}>
          <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
            <Card style={styles.dialog}>
              <AppText role="heading" variant="heading">
                {asked.title}
              </AppText>
              {!!asked.message && <AppText color="muted">{asked.message}</AppText>}
              <Button
                label={asked.confirmLabel}
                variant={asked.destructive ? 'danger' : 'primary'}
                onPress={() => answer(true)}
                style={styles.first}
              />
              {asked.cancelLabel !== null && (
                <Button
                  label={asked.cancelLabel ?? 'Cancel'}
                  variant="secondary"
                  onPress={() => answer(false)}
                />
              )}
            </Card>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 400, padding: spacing.xl },
  first: { marginTop: spacing.sm },
});
