import type { OrderChange } from '@trundle/shared/api/checkout';
import type { Address } from '@trundle/shared/api/geocode';
import type {
  AllergenCorrection,
  CancelCause,
  DeclaredAllergy,
  Fulfilment,
  MoneyState,
  OrderLine,
  TimelineEntry,
} from '@trundle/shared/api/orders';
import type { Pitch } from '@trundle/shared/api/vendors';
import type { Instant } from '@trundle/shared/londonTime';
import type { OrderStatus } from '@trundle/shared/orderStatus';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Counted portions, by item id. */
export type Portions = Record<string, number>;

@Entity('orders')
export class OrderEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('text') publicRef: string;
  @Column('uuid') vendorId: string;
  @Column('uuid') sessionId: string;
  /** Where the customer last heard that the vendor would be. */
  @Column('jsonb') pitch: Pitch;
  @Column('timestamptz', { nullable: true }) sessionMovedAt: Instant | null;

  @Column('uuid', { nullable: true }) userId: string | null;
  /** The device that ordered. It follows the order only while no account owns it. */
  @Column('text', { nullable: true }) deviceHash: string | null;
  /** Where the attempt came from. Only an order that was never placed has one. */
  @Column('text', { nullable: true }) networkHash: string | null;
  @Column('uuid', { nullable: true }) idempotencyKey: string | null;
  @Column('text', { nullable: true }) requestHash: string | null;

  @Column('text') customerName: string;
  @Column('text') phone: string;
  @Column('text') email: string;
  @Column('jsonb', { nullable: true }) address: Address | null;
  @Column('text') note: string;
  @Column('jsonb', { nullable: true }) allergy: DeclaredAllergy | null;
  @Column('timestamptz', { nullable: true }) allergySeenAt: Instant | null;

  @Column('text') fulfilment: Fulfilment;
  @Column('timestamptz') slotAt: Instant;
  @Column('timestamptz') readyAt: Instant;
  @Column('jsonb') lines: OrderLine[];
  @Column('jsonb') corrections: AllergenCorrection[];
  /** What goes back on sale if the order dies. */
  @Column('jsonb') heldPortions: Portions;
  /** Set while an unpaid order keeps portions, or its place in a slot, from others. */
  @Column('timestamptz', { nullable: true }) holdUntil: Instant | null;

  @Column('integer') subtotalPence: number;
  @Column('integer') deliveryFeePence: number;
  @Column('integer') totalPence: number;
  @Column('text') paymentId: string;
  @Column('text') money: MoneyState;
  /** When to compare the order with its payment next. Null while the two agree. */
  @Column('timestamptz', { nullable: true }) moneyCheckAt: Instant | null;
  @Column('timestamptz', { nullable: true }) moneyLeaseUntil: Instant | null;
  @Column('integer') moneyTries: number;

  @Column('text') status: OrderStatus;
  @Column('jsonb') timeline: TimelineEntry[];
  @Column('boolean') onBoard: boolean;
  @Column('timestamptz', { nullable: true }) expiresAt: Instant | null;
  @Column('text', { nullable: true }) cancelCause: CancelCause | null;
  @Column('text', { nullable: true }) rejectReason: string | null;
  /** What had changed by the time it was paid for, if that cancelled it. */
  @Column('jsonb', { nullable: true }) changes: OrderChange[] | null;
  @Column('timestamptz', { nullable: true }) placedAt: Instant | null;
  @Column({ type: 'timestamptz', precision: 3 }) createdAt: Instant;
  @Column('timestamptz') updatedAt: Instant;
}
