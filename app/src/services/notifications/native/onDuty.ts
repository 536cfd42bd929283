import type { NativeModules } from '../../platform/nativeModules';
import type { DutyStatus } from '../push';
import { STATUS_ICON } from './content';

type SetDuty = (status: DutyStatus | null) => Promise<void>;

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

/** A foreground service with a wake lock keeps the socket and the timers alive in a pocket. */
export const androidDuty = ({ service, appState }: NativeModules): SetDuty => {
  let startedInView = false;
  return async status => {
    const inView = appState.currentState === 'active';
    // Android may refuse a start from the background, and the library does not say when it has.
    if (service.isRunning() && (!status || (inView && !startedInView))) await service.stop();
    if (!status) return;
    if (!service.isRunning()) {
      startedInView = inView;
      await service.start(() => new Promise(() => undefined), {
        taskName: 'on-duty',
        ...textOf(status),
        taskIcon: { name: STATUS_ICON, type: 'drawable' },
        color: '#0D4C92',
        linkingURI: ACTIVITY_LINK,
        foregroundServiceType: ['specialUse'],
      });
    } else {
      await service.updateNotification(textOf(status));
    }
  };
};

/** iOS suspends an app that is not in front, so the screen is kept on. */
export const iosDuty =
  ({ keepAwake, notifee }: NativeModules): SetDuty =>
  async status => {
    if (status) await keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    else await keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
    await notifee.setBadgeCount(status ? status.untaken + status.taken : 0);
  };
