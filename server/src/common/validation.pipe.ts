import { ValidationPipe, type ValidationError } from '@nestjs/common';
import { ApiError } from './api-error';

const MOST_FIELDS_REPORTED = 100;

function byPath(errors: ValidationError[], prefix = ''): [string, string][] {
  return errors.flatMap(({ property, constraints = {}, children = [] }): [string, string][] => {
    const [message] = Object.values(constraints);
    return message ? [[prefix + property, message]] : byPath(children, `${prefix}${property}.`);
  });
}

export const validationPipe = new ValidationPipe({
  transform: true,
  whitelist: true,
  stopAtFirstError: true,
  exceptionFactory(errors) {
    const faults = byPath(errors).slice(0, MOST_FIELDS_REPORTED);
    const message = faults[0]?.[1] ?? 'Check what you entered';
    return new ApiError('invalid', message, { fields: Object.fromEntries(faults) });
  },
});
