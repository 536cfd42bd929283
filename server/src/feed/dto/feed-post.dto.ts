import { FEED_ALERT_TYPES } from '@caregiver-alerts/contract';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

/** For the OpenAPI page only. `readPost` does the reading, and is far more forgiving. */
export class FeedPostDto {
  @ApiPropertyOptional({
    description: 'Unique for each press, and the same on a retry.',
    example: 'e-1001',
  })
  eventId?: string;

  @ApiProperty({ example: 'pendant-204' })
  deviceId!: string;

  @ApiPropertyOptional({ description: FEED_ALERT_TYPES.join(', '), example: 'pendant' })
  type?: string;

  @ApiPropertyOptional({ description: 'ISO 8601, or epoch seconds or milliseconds. Only shown.' })
  occurredAt?: string;
}
