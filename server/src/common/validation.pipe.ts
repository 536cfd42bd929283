import { BadRequestException, ValidationPipe, type ValidationError } from '@nestjs/common';

const refuse = (errors: ValidationError[]): BadRequestException => {
  const fields = Object.fromEntries(
    errors.map(({ property, constraints }) => [
      property,
      Object.values(constraints ?? {})[0] ?? `${property} is not valid.`,
    ]),
  );
  return new BadRequestException({ message: Object.values(fields).join(' '), fields });
};

/** Drops unknown fields, so a client may send back a whole record. */
export const validationPipe = new ValidationPipe({
  whitelist: true,
  transform: true,
  stopAtFirstError: true,
  exceptionFactory: refuse,
});

/** Holds a socket event's payload to a DTO, as the pipe does a request's body. */
export const validated = <Dto>(metatype: new () => Dto, payload: unknown): Promise<Dto> =>
  validationPipe.transform(payload, { type: 'body', metatype });
