import { Param, type PipeTransform } from '@nestjs/common';
import { notFound } from './api-error';
import { uuid } from './uuid';

const idPipe: PipeTransform<string, string> = {
  transform(input) {
    const { value } = uuid(input);
    if (!value) throw notFound();
    return value;
  },
};

export const IdParam = () => Param('id', idPipe);
