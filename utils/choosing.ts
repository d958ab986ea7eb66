import type { OptionGroup } from '@trundle/shared/api/menu';

/** Where only one may be chosen, the new choice takes the place of the old. */
export function toggleOption(chosen: readonly string[], group: OptionGroup, id: string): string[] {
  if (chosen.includes(id) && !isPickOne(group)) return chosen.filter(each => each !== id);
  const replaced = group.maxChoices === 1 ? group.options.map(option => option.id) : [];
  return [...chosen.filter(each => !replaced.includes(each)), id];
}

export const isPickOne = (group: OptionGroup) => group.minChoices === 1 && group.maxChoices === 1;
