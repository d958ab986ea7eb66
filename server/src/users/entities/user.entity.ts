import type { Address } from '@trundle/shared/api/geocode';
import { Column, CreateDateColumn, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid') id: string;
  /** The identity that signing in proves. */
  @Column('text') authSubject: string;
  @Column('text') email: string;
  @Column('text') name: string;
  @Column('text') phone: string;
  @Column('jsonb', { nullable: true }) defaultAddress: Address | null;
  @Column('boolean') nearbyAlerts: boolean;
  @Column('integer') alertRadiusKm: number;
  @CreateDateColumn({ type: 'timestamptz' }) createdAt: Date;
}
