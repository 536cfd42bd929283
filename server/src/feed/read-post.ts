import { LIMITS } from '@caregiver-alerts/contract';
import { BadRequestException } from '@nestjs/common';
import { parse as parseKeepingDigits } from 'lossless-json';
import { DateTime } from 'luxon';
import { parseJsonObject, withoutNul } from '../common/json-body';
import { hashSecret } from '../common/secrets';

export interface FeedPost {
  eventId: string;
  deviceId: string;
  type: string | null;
  occurredAt: string | null;
}

const TEXT_KEPT = LIMITS.deviceIdLength;

const isRounded = (value: unknown): boolean =>
  typeof value === 'number' && !Number.isSafeInteger(value);

/** Finds `deviceId` also when it is spelled `DeviceID` or `device_id`. */
const fieldOf = (body: Record<string, unknown>, name: keyof FeedPost): unknown =>
  body[name] ??
  Object.entries(body).find(
    ([key]) => key.replace(/[_-]/g, '').toLowerCase() === name.toLowerCase(),
  )?.[1];

const textOf = (value: unknown): string | null =>
  typeof value === 'string' || typeof value === 'number'
    ? withoutNul(String(value)).trim() || null
    : null;

const shortTextOf = (value: unknown): string | null =>
  textOf(value)?.slice(0, TEXT_KEPT).toWellFormed() ?? null;

/** Two long numeric ids can round to one number, and the second call would pass for a repeat. */
const parseBody = (text: string): Record<string, unknown> => {
  const body = parseJsonObject(text);
  if (!isRounded(fieldOf(body, 'eventId')) && !isRounded(fieldOf(body, 'deviceId'))) return body;
  return parseKeepingDigits(text.trim(), null, {
    parseNumber: digits => digits,
    onDuplicateKey: ({ newValue }) => newValue,
  }) as typeof body;
};

/** Refuses only what names no device. Whatever else is odd about a call, it is still a call. */
export const readPost = (text: string): FeedPost => {
  const body = parseBody(text);
  const deviceId = shortTextOf(fieldOf(body, 'deviceId'));
  if (!deviceId) throw new BadRequestException('deviceId is missing. Send it as text or a number.');
  const eventId = textOf(fieldOf(body, 'eventId'))?.toWellFormed() ?? crypto.randomUUID();
  return {
    eventId: eventId.length > TEXT_KEPT ? hashSecret(eventId) : eventId,
    deviceId,
    type: shortTextOf(fieldOf(body, 'type')),
    occurredAt: shortTextOf(fieldOf(body, 'occurredAt')),
  };
};

const EPOCH_SECONDS = /^\d{9,10}(\.\d+)?$/;
const EPOCH_MILLISECONDS = /^\d{12,13}(\.\d+)?$/;
const DATE_AND_TIME = /^\d{4}-?\d\d-?\d\d[T ]\d/i;
const WITH_OFFSET = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** Gives the sender's time in UTC where it is understood, and otherwise its own text. */
export const readOccurredAt = (text: string | null, zone: string): string | null => {
  if (text === null) return null;
  if (EPOCH_SECONDS.test(text)) return new Date(Number(text) * 1000).toISOString();
  if (EPOCH_MILLISECONDS.test(text)) return new Date(Number(text)).toISOString();
  if (!DATE_AND_TIME.test(text)) return text;
  const iso = text.toUpperCase().replace(' ', 'T');
  // Luxon is slow, and only a time with no offset needs it.
  const time = WITH_OFFSET.test(iso) ? new Date(iso) : DateTime.fromISO(iso, { zone }).toJSDate();
  return time.toJSON() ?? text;
};
