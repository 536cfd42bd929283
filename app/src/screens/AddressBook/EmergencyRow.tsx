import type { ReactElement } from 'react';
import { Card, IconDisc, ListRow, useConfirm } from '../../components/common';
import { useDialer } from '../../components/talk/useDialer';
import { useOverview } from '../../contexts';

/** Until this phone has first heard the community's own number. */
const DEFAULT_NUMBER = '911';

export const EmergencyRow = (): ReactElement => {
  const number = useOverview().overview?.community.emergencyNumber ?? DEFAULT_NUMBER;
  const confirm = useConfirm();
  const dial = useDialer();

  const ask = async () => {
    const confirmed = await confirm({
      title: 'Call emergency services?',
      message: `This opens the dialer with ${number}.`,
      confirmLabel: `Call ${number}`,
      destructive: true,
    });
    if (confirmed) dial(number);
  };

  return (
    <Card flush>
      <ListRow
        title="Emergency services"
        subtitle={number}
        leading={<IconDisc name="alarm-light" tone="red" size={36} filled />}
        onPress={() => void ask()}
      />
    </Card>
  );
};
