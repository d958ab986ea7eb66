import type { AllergenInfo } from '@trundle/shared/allergens';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('menu_items')
export class MenuItemEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') vendorId: string;
  @Column('uuid') sectionId: string;
  @Column('text') name: string;
  @Column('text') description: string;
  @Column('integer') pricePence: number;
  @Column('jsonb') allergens: AllergenInfo;
  @Column('boolean') soldOut: boolean;
  @Column('integer', { nullable: true }) portionsLeft: number | null;
  @Column('integer') revision: number;
  @Column('integer') sort: number;
}
