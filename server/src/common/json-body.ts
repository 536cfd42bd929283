import { LIMITS } from '@caregiver-alerts/contract';
import { BadRequestException } from '@nestjs/common';

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** PostgreSQL cannot store NUL, and nobody means to type one. */
export const withoutNul = (text: string): string => text.replaceAll('\0', '');

/** Also drops a byte order mark, which `trim` counts as a space. */
export const parseJsonObject = (text: string): Record<string, unknown> => {
  let body: unknown;
  try {
    body = JSON.parse(text.trim() || '{}');
  } catch {
    throw new BadRequestException('The body is not valid JSON.');
  }
  if (!isRecord(body)) throw new BadRequestException('The body must be one JSON object.');
  return body;
};

/** Strips NUL from every string in `value`, and refuses nesting past the limit. */
export const tidyJson = (value: unknown, depth = 0): unknown => {
  if (typeof value === 'string') return withoutNul(value);
  if (typeof value !== 'object' || value === null) return value;
  if (depth >= LIMITS.bodyDepth) {
    throw new BadRequestException(`The body is nested more than ${LIMITS.bodyDepth} deep.`);
  }
  if (Array.isArray(value)) return value.map(item => tidyJson(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, tidyJson(item, depth + 1)]),
  );
};
