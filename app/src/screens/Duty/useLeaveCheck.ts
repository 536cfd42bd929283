import { useConfirm } from '../../components/common';
import { usePhone } from '../../contexts';
import { groupsLeftEmpty } from '../../utils/duty';
import { listOf } from '../../utils/words';

/** Leaving has to work offline too, so a silent server is not waited for any longer than this. */
const FRESH_COVER_WAIT_MS = 2000;

/** Warns the last person on duty for a group before they leave it. False means that they stay. */
export const useLeaveCheck = (): ((
  keptGroupIds: string[],
  confirmLabel: string,
) => Promise<boolean>) => {
  const { overview, session } = usePhone();
  const confirm = useConfirm();

  return async (keptGroupIds, confirmLabel) => {
    if (session.get().user?.dutyGroupIds.every(id => keptGroupIds.includes(id))) return true;
    await Promise.race([
      overview.refresh().catch(() => undefined),
      new Promise(resolve => setTimeout(resolve, FRESH_COVER_WAIT_MS)),
    ]);
    const latest = overview.get().overview;
    const emptied = latest ? groupsLeftEmpty(latest, keptGroupIds) : [];
    if (emptied.length === 0) return true;
    return confirm({
      title: `You are the last one on duty for ${listOf(emptied.map(({ name }) => name))}`,
      message:
        'If you leave, its calls go to other groups and the managers. Hand over first if you can.',
      confirmLabel,
      cancelLabel: 'Stay on duty',
      destructive: true,
    });
  };
};
