import { ConflictException } from '@nestjs/common';
import { toIso } from '../../common/clock';
import { FieldRefusal } from '../../common/field-refusal';
import { typeKeyOf } from '../../common/match-keys';
import { hashSecret, newSecret } from '../../common/secrets';
import { LabelDto, TypeMappingDto } from '../dto/records.dto';
import { defineList, withArchivedFlag } from '../list-definition';

export const feedKeys = defineList({
  name: 'feed-keys',
  table: 'feedKeys',
  noun: 'feed key',
  dto: LabelDto,
  orderBy: ['label'],
  // A revoked key is kept, so that a panel that still uses it raises trouble.
  isInUse: () => true,
  prepare: async ({ db, id, isNew, now, input: { label, archived } }) => {
    if (isNew) {
      const key = newSecret();
      return { columns: { label, keyHash: hashSecret(key), createdAt: now }, shownOnce: { key } };
    }
    const stored = db.selectFrom('feedKeys').select('archived').where('id', '=', id);
    if (archived === false && (await stored.executeTakeFirstOrThrow()).archived) {
      throw new ConflictException('A revoked key cannot be restored. Make a new one.');
    }
    return { columns: { label } };
  },
  toRecord: ({ keyHash, silenceDueAt, createdAt, lastHeartbeatAt, ...row }) => ({
    ...withArchivedFlag(row),
    createdAt: toIso(createdAt),
    lastHeartbeatAt: lastHeartbeatAt === null ? null : toIso(lastHeartbeatAt),
  }),
});

const CALLS_FOR_HELP = ['pendant', 'pull_cord', 'fall'].map(typeKeyOf);

export const typeMappings = defineList({
  name: 'type-mappings',
  table: 'typeMappings',
  noun: 'type mapping',
  dto: TypeMappingDto,
  orderBy: ['sentType'],
  unique: { field: 'sentType', column: 'typeKey', label: 'type' },
  prepare: ({ input: { sentType, mappedTo } }) => {
    const typeKey = sentType && typeKeyOf(sentType);
    // The empty key is what a call with no type has, and that must stay loud.
    if (typeKey === '')
      throw new FieldRefusal(400, 'sentType', 'A type needs a letter or a digit.');
    if (typeKey && CALLS_FOR_HELP.includes(typeKey)) {
      throw new FieldRefusal(
        400,
        'sentType',
        'That type is a call for help, so it always sounds. Take a faulty device out of service.',
      );
    }
    return { columns: { sentType, typeKey, mappedTo } };
  },
  toRecord: ({ typeKey, ...row }) => ({ ...row, archived: false }),
});
