import type { AllergenInfo } from '@trundle/shared/allergens';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('menu_options')
export class MenuOptionEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') groupId: string;
  @Column('text') name: string;
  @Column('integer') pricePence: number;
  @Column('jsonb') allergens: AllergenInfo;
  @Column('boolean') soldOut: boolean;
  @Column('integer') sort: number;
}
