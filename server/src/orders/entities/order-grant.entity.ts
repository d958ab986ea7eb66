import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** Lets an account, or a guest's device, follow an order that it found by reference and code. */
@Entity('order_grants')
export class OrderGrantEntity {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('uuid') orderId: string;
  @Column('uuid', { nullable: true }) userId: string | null;
  @Column('text', { nullable: true }) deviceHash: string | null;
}
