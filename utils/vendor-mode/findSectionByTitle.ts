import type { Menu } from '@trundle/shared/api/menu';
import { searchKey } from '@trundle/shared/discovery';

export const findSectionByTitle = (menu: Menu, title: string) =>
  menu.sections.find(section => searchKey(section.title) === searchKey(title));
