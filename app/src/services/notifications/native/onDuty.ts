import type { NativeModules } from '../../platform/nativeModules';
import { ignore } from '../../timing';
import type { DutyStatus, PushGateway } from '../push';
import { STATUS_ICON } from './content';

type SetDuty = PushGateway['setDuty'];

/** What the on-duty notification opens. Its scheme is set in app.config.ts. */
export const ACTIVITY_LINK = 'caregiver-alerts://activity';
const KEEP_AWAKE_TAG = 'on-duty';

const textOf = ({
  online,
  untaken,
  taken,
}: DutyStatus): { taskTitle: string; taskDesc: string } => ({
  taskTitle: online ? 'On duty' : 'On duty, but offline',
  taskDesc: untaken + taken ? `${untaken} untaken · ${taken} in progress` : 'No active alerts.',
});

/** Android gives a service this long to come to the foreground. */
const START_MS = 5000;

/** A foreground service with a wake lock keeps the socket and the timers alive in a pocket. */
export const androidDuty = ({ service, clock }: NativeModules): SetDuty => {
  let wanted: DutyStatus | null = null;
  let askedAt = -Infinity;
  // Only the task's start proves it: the library reports a start that Android refused as running.
  let isRunning = false;

  const task = (): Promise<void> => {
    isRunning = true;
    askedAt = -Infinity;
    setDuty(wanted).catch(ignore);
    return new Promise(ignore);
  };

  const setDuty: SetDuty = async status => {
    wanted = status;
    if (isRunning) {
      isRunning = status !== null;
      await (status ? service.updateNotification(textOf(status)) : service.stop());
      return true;
    }
    // Stopping a service that is still starting crashes the app, so that is left to its task.
    if (!status) return true;
    if (Math.abs(clock.now() - askedAt) >= START_MS) {
      askedAt = clock.now();
      await service.start(task, {
        taskName: 'on-duty',
        ...textOf(status),
        taskIcon: { name: STATUS_ICON, type: 'drawable' },
        color: '#0D4C92',
        linkingURI: ACTIVITY_LINK,
        foregroundServiceType: ['specialUse'],
      });
    }
    return false;
  };
  return setDuty;
};

/** iOS suspends an app that is not in front, so the screen is kept on. */
export const iosDuty =
  ({ keepAwake, notifee }: NativeModules): SetDuty =>
  async status => {
    if (status) await keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    else await keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
    await notifee.setBadgeCount(status ? status.untaken + status.taken : 0);
    return true;
  };
