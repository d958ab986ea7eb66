import { randomInt, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { OrderRequest } from '@trundle/shared/api/checkout';
import type { Address } from '@trundle/shared/api/geocode';
import { REFERENCE_ALPHABET, REFERENCE_LENGTH } from '@trundle/shared/fields/codes';
import { LIMITS } from '@trundle/shared/limits';
import { checkOrder } from '@trundle/shared/orderCheck';
import { pitchOf } from '@trundle/shared/trading';
import { addMinutes } from 'date-fns/addMinutes';
import type { Caller } from '../access/caller';
import { ApiError, invalidField } from '../common/api-error';
import { violates } from '../database/database-errors';
import { Database, type Tx } from '../database/database.service';
import { GeocodeService } from '../geocode/geocode.service';
import type { OrderEntity } from '../orders/entities/order.entity';
import { nextPaymentCheck } from '../orders/order-queues';
import { insertOrder } from '../orders/order-writes';
import { exchangePortions, portionsNeeded } from '../orders/portions';
import { paymentIdOf } from '../payments/payment-ids';
import type { Payable } from '../payments/payments.service';
import { Settings } from '../settings/settings';
import { attemptOf, beginAttempt, holdAllowed, type Attempt } from './attempts';
import { lockSupply, readStall } from './stall';

type Intake = { created: Payable } | { repeatOf: string };

const newReference = () =>
  Array.from({ length: REFERENCE_LENGTH }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  ).join('');

function detailsOf({
  customerName,
  phone,
  email,
  note,
  fulfilment,
  readyAt,
  allergy,
}: OrderRequest) {
  const { allergens = [], details = '' } = allergy ?? {};
  const declared = allergens.length > 0 || details ? { allergens, details } : null;
  return {
    customerName,
    phone,
    email,
    note,
    fulfilment,
    readyAt,
    slotAt: readyAt,
    allergy: declared,
  };
}

/** Turns a request into an unpaid order, with its names, prices and allergens frozen. */
@Injectable()
export class OrderIntake {
  constructor(
    private readonly db: Database,
    private readonly geocode: GeocodeService,
    private readonly settings: Settings,
  ) {}

  async take(caller: Caller, request: OrderRequest): Promise<Intake> {
    const attempt = attemptOf(caller, request, this.settings.codeSecret);
    const address = await this.destinationOf(request);
    try {
      return await this.db.transaction(async tx => {
        const repeatOf = await beginAttempt(tx, attempt, request.sessionId);
        return repeatOf
          ? { repeatOf }
          : { created: await this.create(tx, attempt, request, address) };
      });
    } catch (error) {
      // Another go draws a new reference, or finds whose key this is.
      const clashed = violates(error, 'orders_public_ref_key') || violates(error, 'orders_by_key');
      if (clashed) return this.take(caller, request);
      throw error;
    }
  }

  private destinationOf({ fulfilment, address }: OrderRequest) {
    if (fulfilment === 'collection') return null;
    if (!address) throw invalidField('address', 'Enter the delivery address');
    return this.geocode.resolveAddress(address);
  }

  private async create(tx: Tx, attempt: Attempt, request: OrderRequest, address: Address | null) {
    const stall = await readStall(tx, request.sessionId, request.lines);
    const supply = await lockSupply(tx, stall, request.readyAt);
    const now = new Date().toISOString();
    const checked = checkOrder(request, { ...stall, ...supply, destination: address, now });
    if ('refusal' in checked) {
      const { code, message, ...details } = checked.refusal;
      throw new ApiError(code, message, details);
    }

    const id = randomUUID();
    const holdUntil = supply.isScarce ? await holdAllowed(tx, attempt, stall.vendor.id) : null;
    const order = {
      id,
      publicRef: newReference(),
      vendorId: stall.vendor.id,
      sessionId: stall.session.id,
      pitch: pitchOf(stall.session),
      address,
      lines: checked.lines,
      holdUntil,
      heldPortions: holdUntil ? portionsNeeded(supply.items, checked.lines) : {},
      paymentId: paymentIdOf(id),
      moneyCheckAt: nextPaymentCheck(),
      status: 'pending_payment',
      expiresAt: addMinutes(now, LIMITS.minutesToPay),
      createdAt: now,
      updatedAt: now,
      ...attempt,
      ...detailsOf(request),
      ...checked.totals,
    } satisfies Partial<OrderEntity>;
    await insertOrder(tx, order);
    await exchangePortions(tx, {}, order.heldPortions);
    return order;
  }
}
