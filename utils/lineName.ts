import type { OrderLine } from '@trundle/shared/api/orders';

/** `Taco with Guacamole, Satay`: enough to tell two lines of one dish apart. */
export const lineName = ({ itemName, optionNames }: OrderLine) =>
  optionNames.length > 0 ? `${itemName} with ${optionNames.join(', ')}` : itemName;
