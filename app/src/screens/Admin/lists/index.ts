import type { AdminListName } from '@caregiver-alerts/contract';
import type { ListDefinition } from './definition';
import { feedKeys, typeMappings } from './feed';
import { groups, residents, users } from './people';
import { devices, handsets, locations, reasons } from './places';

export type { AdminRecord } from './definition';

export const LISTS: Record<AdminListName, ListDefinition> = {
  users,
  groups,
  residents,
  locations,
  devices,
  reasons,
  handsets,
  'feed-keys': feedKeys,
  'type-mappings': typeMappings,
};
