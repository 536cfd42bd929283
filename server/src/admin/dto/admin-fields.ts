import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { IsIn, IsInt, Matches, Max, Min } from 'class-validator';
import { Field, TextField, type FieldOptions } from '../../common/fields';
import { typeKeyOf } from '../../common/match-keys';

const DIAL_NUMBER_LENGTH = 40;

const Tidied = (tidy: (text: string) => unknown): PropertyDecorator =>
  Transform(({ value }) => (typeof value === 'string' ? tidy(value) : value));

/** Text that is often all digits, and so is often sent as a number. */
export const CodeField = (label: string, maxLength: number): PropertyDecorator =>
  applyDecorators(
    Transform(({ value }) => (Number.isSafeInteger(value) ? String(value) : value)),
    TextField(label, maxLength),
  );

/** One of `choices`, whatever its letter case or separators. */
export const ChoiceField = (label: string, choices: readonly string[]): PropertyDecorator =>
  Field(
    { enum: [...choices] },
    {},
    Tidied(text => choices.find(choice => typeKeyOf(choice) === typeKeyOf(text)) ?? text),
    IsIn(choices, { message: `${label} must be one of: ${choices.join(', ')}.` }),
  );

export const WholeNumberField = (
  label: string,
  [minimum, maximum]: [number, number],
  options: FieldOptions = {},
): PropertyDecorator => {
  const rule = { message: `${label} must be a whole number from ${minimum} to ${maximum}.` };
  return Field(
    { type: 'integer', minimum, maximum },
    options,
    Tidied(text => (/^\s*\d+\s*$/.test(text) ? Number(text) : text)),
    IsInt(rule),
    Min(minimum, rule),
    Max(maximum, rule),
  );
};

/** Keeps the brackets and spaces that make it readable. An extension becomes a dialer's pause. */
export const DialNumberField = (label: string): PropertyDecorator =>
  applyDecorators(
    CodeField(label, DIAL_NUMBER_LENGTH),
    Tidied(text =>
      text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Pd}/gu, '-')
        .replace(/^(ext\.?|x) ?/i, '')
        .replace(/,? ?(ext\.?|x) ?/i, ','),
    ),
    Matches(/^(?=.*\d)\(?\+?[\d ().,#*/-]+$/, {
      message: `${label} must be digits, such as (555) 010-0123 or 204.`,
    }),
  );
