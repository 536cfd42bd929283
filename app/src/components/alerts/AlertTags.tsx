import type { ReactElement } from 'react';
import type { PendingKind } from '../../services/types';
import type { Fold } from '../../utils/foldAlerts';
import { Tag } from '../common';
import { STATE_LOOKS } from './alertLooks';

interface AlertTagsProps {
  fold: Fold;
  pending: PendingKind | undefined;
}

export const PressCount = ({ fold }: Pick<AlertTagsProps, 'fold'>): ReactElement | null =>
  fold.length > 1 ? (
    <Tag label={`×${fold.length}`} tone={STATE_LOOKS[fold[0].state].tone} filled />
  ) : null;

/** The escalation level and "pending sync", each where it applies. */
export const AlertTags = ({ fold, pending }: AlertTagsProps): ReactElement => {
  const { tone } = STATE_LOOKS[fold[0].state];
  const level = Math.max(...fold.map(alert => alert.escalationLevel));
  return (
    <>
      {level > 0 && <Tag label={`Level ${level}`} icon="arrow-up-bold" tone={tone} />}
      {pending && <Tag label="pending sync" icon="cloud-sync" tone="navy" />}
    </>
  );
};
