import type { LineNames } from '@trundle/shared/api/checkout';

/** `Taco with Guacamole, Satay`: enough to tell two lines of one dish apart. */
export const formatLineName = ({ itemName, optionNames }: LineNames) =>
  optionNames.length > 0 ? `${itemName} with ${optionNames.join(', ')}` : itemName;
