import { type Alert, LIMITS } from '@caregiver-alerts/contract';
import { type ReactElement, useState } from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  Screen,
  Select,
  TextField,
  useToast,
} from '../../components/common';
import { useAlerts, useConnection, useOverview, useUser } from '../../contexts';
import { showActivity } from '../../navigation/container';
import type { RootScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { foldAround, otherPressIds } from '../../utils/foldAlerts';
import { useIsDesk } from '../../utils/useIsDesk';
import { useTask } from '../../utils/useTask';
import { AlertSummary } from '../AlertDetail/AlertSummary';

/** What happened to the alert while the form was open, if it can no longer be closed from here. */
const findObstacle = (alert: Alert | undefined, shownOwnerId: string | null | undefined) => {
  if (!alert || alert.state === 'closed') return 'This alert has already been closed.';
  if (alert.state === 'untaken') return 'This alert was released. It has to be taken again first.';
  return alert.ownerId === shownOwnerId ? null : `Already taken by ${alert.ownerName}`;
};

export const CloseAlertScreen = ({ route }: RootScreenProps<'CloseAlert'>): ReactElement => {
  const { alertId, alsoIds } = route.params;
  const { byId, pending, close } = useAlerts();
  const reasons = useOverview().overview?.reasons.filter(({ archived }) => !archived) ?? [];
  const offline = useConnection() === 'offline';
  const isDesk = useIsDesk();
  const user = useUser();
  const toast = useToast();
  const submitting = useTask();
  const alert = byId.get(alertId);
  const [shownOwnerId] = useState(alert?.ownerId);
  const [chosenId, setChosenId] = useState('');
  const [notes, setNotes] = useState('');
  const markSaved = useDiscardGuard(notes.trim() !== '', 'your notes');

  const fold =
    alert &&
    foldAround(
      alert,
      alsoIds.flatMap(id => byId.get(id) ?? []),
      pending,
    );
  const reasonId = reasons.some(({ id }) => id === chosenId) ? chosenId : '';
  const length = [...notes.trim()].length;
  const excess = length - LIMITS.notesLength;
  const obstacle = submitting.busy ? null : findObstacle(alert, shownOwnerId);
  const problem = obstacle ?? submitting.error;

  const submit = () =>
    submitting.run(async () => {
      if (!fold) return;
      const sent = await close(fold[0], { reasonId, notes: notes.trim() }, otherPressIds(fold));
      if (sent === 'done') toast('Alert closed', 'done');
      markSaved();
      showActivity();
    });

  const ending = (
    <>
      {!!problem && <Banner title={problem} />}
      <Button
        label="Submit"
        busy={submitting.busy}
        disabled={reasonId === '' || excess > 0 || obstacle !== null}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title="Close alert" back footer={!isDesk && ending}>
      {fold && <AlertSummary fold={fold} brief />}
      {offline && (
        <Banner
          tone="amber"
          icon="cloud-off-outline"
          title="You are offline"
          detail="Submit keeps this on the device, and sends it when the connection is back."
        />
      )}
      <Card>
        <Select
          label="Reason"
          placeholder="Choose a reason"
          hint="Required"
          value={reasonId}
          options={reasons.map(({ id, label }) => ({ value: id, label }))}
          onChange={setChosenId}
        />
        <TextField
          label="Notes"
          multiline
          placeholder="What happened, and what you did"
          value={notes}
          onChangeText={setNotes}
          hint={`Optional · ${length} of ${LIMITS.notesLength}`}
          error={
            excess > 0 ? `Notes hold ${LIMITS.notesLength} characters. Remove ${excess}.` : null
          }
        />
      </Card>
      <AppText variant="small" color="muted" centered>
        {alert?.state === 'taken' &&
          alert.ownerId !== user.id &&
          `You are closing this for ${alert.ownerName}. `}
        A closed alert cannot be reopened. Closing does not reset the device.
      </AppText>
      {isDesk && ending}
    </Screen>
  );
};
