import {
  ALERT_TYPE_LABELS,
  type FeedKey,
  MAPPED_TYPES,
  type MappedType,
  type TypeMapping,
} from '@caregiver-alerts/contract';
import { VERBATIM } from '../form/fields';
import type { ListOf } from './definition';

const labelOf = (type: MappedType): string =>
  type === 'log_only' ? 'Log only, with no alert' : ALERT_TYPE_LABELS[type];

export const feedKeys: ListOf<FeedKey> = {
  title: 'Feed keys',
  noun: 'feed key',
  icon: 'key',
  tone: 'red',
  purpose: 'One for each system that sends calls',
  fields: [
    { kind: 'text', name: 'label', label: 'Label', hint: 'Name the system that will use it.' },
  ],
  nameOf: key => key.label,
  detailsOf: ({ createdAt, lastHeartbeatAt }, { when }) => [
    `Made ${when(createdAt)}`,
    lastHeartbeatAt ? `Last heartbeat ${when(lastHeartbeatAt)}` : 'No heartbeat yet',
  ],
  whenArchived: 'Calls sent with it are refused from now on. This cannot be undone.',
  revocable: true,
};

export const typeMappings: ListOf<TypeMapping> = {
  title: 'Type map',
  noun: 'type',
  icon: 'swap-horizontal',
  tone: 'red',
  purpose: 'What the system’s own event types mean',
  fields: [
    {
      kind: 'text',
      name: 'sentType',
      label: 'Type as sent',
      hint: 'Such as low_battery.',
      input: VERBATIM,
    },
    {
      kind: 'choice',
      name: 'mappedTo',
      label: 'Treat as',
      options: MAPPED_TYPES.map(value => ({ value, label: labelOf(value) })),
    },
  ],
  defaults: { mappedTo: 'other' },
  nameOf: mapping => mapping.sentType,
  detailsOf: mapping => [labelOf(mapping.mappedTo)],
};
