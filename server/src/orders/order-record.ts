import type { Order } from '@trundle/shared/api/orders';
import { toMs } from '@trundle/shared/londonTime';
import type { Caller } from '../access/caller';
import type { OrderGrantEntity } from './entities/order-grant.entity';
import type { OrderEntity } from './entities/order.entity';

export const BOOKKEEPING = [
  'pitch',
  'heldPortions',
  'holdUntil',
  'changes',
] as const satisfies (keyof OrderEntity)[];

/** An account or a guest's device, never both. */
export type Customer = Pick<OrderGrantEntity, 'userId' | 'deviceHash'>;

/** An order, with what only the server knows about it. */
export interface OrderRecord extends Order, Pick<OrderEntity, (typeof BOOKKEEPING)[number]> {
  /** Whoever ordered, then those who found it by its reference. */
  followers: Customer[];
  traderId: string | null;
}

export type Person = Pick<Caller, 'userId' | 'deviceHash'>;

export const customerOf = ({ userId, deviceHash }: Person): Customer => ({
  userId,
  deviceHash: userId ? null : deviceHash,
});

export const wasPlaced = (order: Order) => order.timeline.length > 0;

export const isOverdue = ({ expiresAt }: Order) =>
  expiresAt !== null && toMs(expiresAt) <= Date.now();

/** Everything that the customer told us about themselves, blanked. */
export const NO_PERSONAL_DETAILS = {
  customerName: '',
  phone: '',
  email: '',
  address: null,
  note: '',
  allergy: null,
  allergySeenAt: null,
} satisfies Partial<Order>;
