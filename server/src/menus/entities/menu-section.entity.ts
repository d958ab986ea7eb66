import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('menu_sections')
export class MenuSectionEntity {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('uuid') vendorId: string;
  @Column('text') title: string;
  @Column('integer') sort: number;
}
