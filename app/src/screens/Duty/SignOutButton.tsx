import type { ReactElement } from 'react';
import { Button, type ButtonProps, useConfirm, useToast } from '../../components/common';
import { usePhone } from '../../contexts';
import { useTask } from '../../utils/useTask';
import { countOf } from '../../utils/words';
import { useLeaveCheck } from './useLeaveCheck';

export const SignOutButton = ({ variant }: Pick<ButtonProps, 'variant'>): ReactElement => {
  const { alerts, session } = usePhone();
  const confirm = useConfirm();
  const mayLeave = useLeaveCheck();
  const toast = useToast();
  const { busy, run } = useTask(message => toast(message, 'error'));

  const mayDiscardPending = async () => {
    const { size } = alerts.get().pending;
    return (
      size === 0 ||
      confirm({
        title: `${countOf(size, 'alert is', 'alerts are')} pending sync`,
        message:
          'The server has not heard what you did. Signing out now discards it, notes included.',
        confirmLabel: 'Discard and sign out',
        cancelLabel: 'Stay signed in',
        destructive: true,
      })
    );
  };

  const leave = async () => {
    if ((await mayDiscardPending()) && (await mayLeave([], 'Sign out anyway')))
      await session.signOut();
  };

  return <Button label="Sign out" variant={variant} busy={busy} onPress={() => run(leave)} />;
};
