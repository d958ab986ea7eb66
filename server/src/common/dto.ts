import { applyDecorators, type Type as Class } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import type { FieldRule } from '@trundle/shared/fields/rule';
import { Transform, Type } from 'class-transformer';
import {
  ArrayMaxSize,
  ArrayMinSize,
  ArrayUnique,
  IsArray,
  IsBoolean,
  IsIn,
  IsObject,
  ValidateBy,
  ValidateIf,
  ValidateNested,
} from 'class-validator';
import { uuid } from './uuid';

interface Size {
  min?: number;
  max: number;
}

const accepts = (rule: FieldRule<unknown>, input: unknown) => rule(input).error === undefined;

const cleanAndCheck = (rule: FieldRule<unknown>) =>
  applyDecorators(
    Transform(({ value }) => {
      const result = rule(value);
      return result.error === undefined ? result.value : value;
    }),
    ValidateBy({
      name: 'rule',
      validator: {
        validate: value => accepts(rule, value),
        defaultMessage: input => rule(input?.value).error ?? '',
      },
    }),
  );

const sized = ({ min = 0, max }: Size, schema: ApiPropertyOptions) =>
  applyDecorators(
    ApiProperty({ ...schema, isArray: true, minItems: min, maxItems: max }),
    IsArray({ message: 'This must be a list' }),
    ArrayMinSize(min, { message: `Choose at least ${min}` }),
    ArrayMaxSize(max, { message: `Choose ${max} at most` }),
  );

/** Cleans and checks a field by a shared rule. A number must come as one: "850" would read as pounds. */
export const Rule = (rule: FieldRule<unknown>) =>
  applyDecorators(
    ApiProperty({ type: accepts(rule, 1) ? Number : String, nullable: accepts(rule, null) }),
    cleanAndCheck(input => {
      const result = rule(input);
      const wasText = typeof result.value === 'number' && typeof input !== 'number';
      return wasText ? { error: 'This must be a number' } : result;
    }),
  );

export const Flag = () =>
  applyDecorators(ApiProperty({ type: Boolean }), IsBoolean({ message: 'Choose yes or no' }));

export const Id = () =>
  applyDecorators(ApiProperty({ type: String, format: 'uuid' }), cleanAndCheck(uuid));

export const IdList = (size: Size) =>
  applyDecorators(
    sized(size, { type: String, format: 'uuid' }),
    cleanAndCheck(input => {
      const ids = Array.isArray(input) ? input.map(entry => uuid(entry).value) : [undefined];
      return ids.includes(undefined) ? { error: 'This must be a list of ids' } : { value: ids };
    }),
  );

/** Normalises and validates each entry of a string array with `rule`. */
export const TextList = (rule: FieldRule<string>, size: Size) =>
  applyDecorators(
    sized(size, { type: String }),
    cleanAndCheck(input => {
      if (!Array.isArray(input)) return { error: 'This must be a list' };
      const results = input.map(entry => rule(entry));
      const failure = results.find(result => result.error !== undefined);
      return failure ?? { value: results.map(result => result.value) };
    }),
  );

const NOT_OFFERED = 'Choose from those offered';

export const OneOf = (values: readonly string[]) =>
  applyDecorators(ApiProperty({ enum: values }), IsIn(values, { message: NOT_OFFERED }));

export const ListOf = (values: readonly string[], size: Partial<Size> = {}) =>
  applyDecorators(
    sized({ max: values.length, ...size }, { enum: values }),
    IsIn(values, { each: true, message: NOT_OFFERED }),
    ArrayUnique({ message: 'Choose each only once' }),
  );

export const Nested = (type: () => Class) =>
  applyDecorators(
    ApiProperty({ type: () => type() }),
    Type(type),
    IsObject({ message: 'Fill this in' }),
    ValidateNested(),
  );

export const NestedList = (type: () => Class, size: Size) =>
  applyDecorators(
    sized(size, { type: () => type() }),
    Type(type),
    IsObject({ each: true, message: 'Fill in each of these' }),
    ValidateNested(),
  );

/** May be left out. Unlike with class-validator's IsOptional, null is still checked. */
export const Optional = () =>
  applyDecorators(
    ApiProperty({ required: false }),
    ValidateIf((_dto, value) => value !== undefined),
  );

export const Nullable = () =>
  applyDecorators(
    ApiProperty({ nullable: true }),
    ValidateIf((_dto, value) => value !== null),
  );

export const QueryNumber = (rule: FieldRule<number>) =>
  applyDecorators(
    ApiProperty({ type: Number }),
    cleanAndCheck(input => rule(typeof input === 'string' && input.trim() ? Number(input) : input)),
  );

export const QueryFlag = () =>
  applyDecorators(
    Transform(({ value }) => (value === 'true' || value === 'false' ? value === 'true' : value)),
    Flag(),
  );
