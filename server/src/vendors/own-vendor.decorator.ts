import { createParamDecorator } from '@nestjs/common';
import { requestOf } from '../access/caller';
import { notFound } from '../common/api-error';

/** The id of the vendor that the signed-in caller runs. */
export const OwnVendorId = createParamDecorator((_, context) => {
  const vendorId = requestOf(context).caller?.ownVendorId;
  if (!vendorId) throw notFound('Set up your vendor profile first');
  return vendorId;
});
