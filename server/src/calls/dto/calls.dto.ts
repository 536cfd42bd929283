import type { CallRef } from '@caregiver-alerts/contract';
import { IdField } from '../../common/fields';

export class InviteDto {
  @IdField('calleeId')
  calleeId!: string;
}

export class CallDto implements CallRef {
  @IdField('callId')
  callId!: string;
}
