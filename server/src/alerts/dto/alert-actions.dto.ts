import {
  LIMITS,
  type CloseRequest,
  type ReleaseRequest,
  type TakeRequest,
} from '@caregiver-alerts/contract';
import { IdField, IdListField, TextField } from '../../common/fields';

export class TakeDto implements TakeRequest {
  @IdListField('alsoIds', { optional: true })
  alsoIds?: string[];
}

export class ReleaseDto extends TakeDto implements ReleaseRequest {
  @IdField('ownerId', { optional: true })
  ownerId?: string;
}

export class CloseDto extends ReleaseDto implements CloseRequest {
  @IdField('A reason')
  reasonId!: string;

  @TextField('Notes', LIMITS.notesLength, { optional: true, nullable: true, mayBeBlank: true })
  notes?: string;
}
