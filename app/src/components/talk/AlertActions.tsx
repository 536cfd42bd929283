import type { ReactElement } from 'react';
import { useOverview, useUser } from '../../contexts';
import type { AlertActionProps } from '../../screens/AlertDetail/OtherActions';
import { Button } from '../common';
import { useDialer } from './useDialer';
import { useStartConversation } from './useStartConversation';

export const MessageOwner = ({ alert: { ownerId } }: AlertActionProps): ReactElement | null => {
  const user = useUser();
  const { busy, start } = useStartConversation();
  if (!ownerId || ownerId === user.id) return null;
  return (
    <Button
      label="Message the owner"
      icon="message-text"
      variant="secondary"
      busy={busy}
      onPress={() => start({ memberIds: [ownerId] })}
    />
  );
};

export const CallHandset = ({ alert: { residentId } }: AlertActionProps): ReactElement | null => {
  const dial = useDialer();
  const handsets = useOverview().overview?.handsets;
  const handset = residentId && handsets?.find(each => each.residentIds.includes(residentId));
  if (!handset) return null;
  return (
    <Button
      label="Call resident's handset"
      icon="deskphone"
      variant="secondary"
      onPress={() => dial(handset.dialNumber)}
    />
  );
};
