import type { NotifiedPerson } from '@caregiver-alerts/contract';
import type { ReactElement } from 'react';
import { Avatar, ListRow, RowGroup, Tag } from '../../components/common';

export const NotifiedPeople = ({ people }: { people: NotifiedPerson[] }): ReactElement => (
  <RowGroup caption="Caregivers notified" note="Received means that their phone raised the alarm.">
    {people.length === 0 && <ListRow icon="account-group" tone="amber" title="Nobody yet" />}
    {people.map(({ userId, displayName, received }) => (
      <ListRow
        key={userId}
        testID={`notified-${userId}`}
        title={displayName}
        leading={<Avatar name={displayName} size={36} />}
        trailing={
          received ? (
            <Tag label="Received" icon="check-all" tone="green" />
          ) : (
            <Tag label="Sent" icon="check" />
          )
        }
      />
    ))}
  </RowGroup>
);
