import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('option_groups')
export class OptionGroupEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') itemId: string;
  @Column('text') name: string;
  @Column('integer') minChoices: number;
  @Column('integer') maxChoices: number;
  @Column('integer') sort: number;
}
