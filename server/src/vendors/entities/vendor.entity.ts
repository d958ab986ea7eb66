import type { Cuisine } from '@trundle/shared/cuisines';
import { Column, CreateDateColumn, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('vendors')
export class VendorEntity {
  @PrimaryGeneratedColumn('uuid') id: string;
  /** Null once the owner has deleted their data. */
  @Column('uuid', { nullable: true }) ownerUserId: string | null;
  @Column('text') name: string;
  @Column('text') searchKey: string;
  @Column('text') description: string;
  @Column('text', { array: true }) cuisines: Cuisine[];
  @Column('text') phone: string;
  @Column('text') crossContact: string;
  @Column('boolean') deliveryEnabled: boolean;
  @Column('double precision') deliveryRadiusKm: number;
  @Column('integer') deliveryFeePence: number;
  @Column('integer') minOrderPence: number;
  @Column('integer') prepMinutes: number;
  @Column('boolean') isIndependent: boolean;
  @Column('boolean') active: boolean;
  @Column('boolean') autoAcceptAdvance: boolean;
  @Column('timestamptz', { nullable: true }) pausedUntil: Date | null;
  @Column('integer', { nullable: true }) ordersPerSlot: number | null;
  /** New with each edit of the menu, so that every server knows when its copy is out of date. */
  @Column('uuid') menuVersion: string;
  @Column('timestamptz', { nullable: true }) allergensConfirmedAt: Date | null;
  @CreateDateColumn({ type: 'timestamptz' }) createdAt: Date;
}
