import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  NewSessions,
  OwnSession,
  SessionCancel,
  SessionEdit,
} from '@trundle/shared/api/trader';
import { LIMITS } from '@trundle/shared/limits';
import { In, IsNull, MoreThan } from 'typeorm';
import { ApiError, notFound } from '../common/api-error';
import { Database, type Tx } from '../database/database.service';
import { OrderTallies } from '../orders/order-tallies.service';
import { VendorChanges } from '../orders/vendor-changes.service';
import { TradingSessionEntity } from '../sessions/entities/trading-session.entity';
import { requireConfirmation } from '../trader/confirmation';
import { editVendor } from '../vendors/vendor-lock';
import { OwnSessionsService } from './own-sessions.service';
import { PitchesService } from './pitches.service';
import { affectsOrders, requireNoOverlap, requireUnfinished, spanOf } from './session-checks';

const IF_MOVED = 'We will tell each customer, and refund any order that no longer fits.';
const IF_CANCELLED = 'We will tell each customer and refund them.';

const noSuchSession = () => notFound("We couldn't find that session");

@Injectable()
export class SessionEditorService {
  constructor(
    private readonly db: Database,
    private readonly pitches: PitchesService,
    private readonly sessions: OwnSessionsService,
    private readonly tallies: OrderTallies,
    private readonly changes: VendorChanges,
  ) {}

  add(vendorId: string, { pitchId, weeks, ...input }: NewSessions): Promise<OwnSession[]> {
    return editVendor(this.db, vendorId, async tx => {
      const place = await this.placeOf(tx, vendorId, pitchId);
      requireUnfinished(spanOf(input));
      const upcoming = await this.upcoming(tx, vendorId);
      if (upcoming.length + weeks > LIMITS.upcomingSessionsPerVendor)
        throw new ApiError(
          'invalid',
          `You can plan up to ${LIMITS.upcomingSessionsPerVendor} sessions ahead`,
        );

      const seriesId = weeks > 1 ? randomUUID() : null;
      const shared = { ...place, vendorId, seriesId, acceptingOrders: input.acceptingOrders };
      const added = Array.from({ length: weeks }, (_, week) => ({
        ...shared,
        ...spanOf(input, week),
        id: randomUUID(),
      }));
      for (const session of added) requireNoOverlap(session, upcoming);
      await tx.manager.insert(TradingSessionEntity, added);
      return this.sessions.byIds(
        tx,
        added.map(session => session.id),
      );
    });
  }

  update(vendorId: string, id: string, edit: SessionEdit): Promise<OwnSession> {
    return editVendor(this.db, vendorId, async tx => {
      const before = await this.unfinished(tx, vendorId, id);
      if (before.cancelledAt) throw noSuchSession();
      const place = edit.pitchId ? await this.placeOf(tx, vendorId, edit.pitchId) : undefined;
      const changed = { ...place, ...spanOf(edit), acceptingOrders: edit.acceptingOrders };
      const after = { ...before, ...changed };
      // A trader who has packed up early may give the time they stopped.
      if (+after.startsAt !== +before.startsAt) requireUnfinished(after);
      requireNoOverlap(
        after,
        (await this.upcoming(tx, vendorId)).filter(other => other.id !== id),
      );

      await tx.manager.update(TradingSessionEntity, id, changed);
      if (affectsOrders(before, after)) {
        requireConfirmation(edit, await this.tallies.liveForSessions(tx, [id]), IF_MOVED);
        await this.changes.sessionChanged(tx, id);
      }
      const [saved] = await this.sessions.byIds(tx, [id]);
      if (!saved) throw noSuchSession();
      return saved;
    });
  }

  /** Safe to repeat. */
  cancel(vendorId: string, id: string, request: SessionCancel): Promise<void> {
    return editVendor(this.db, vendorId, async tx => {
      const { seriesId, startsAt } = await this.unfinished(tx, vendorId, id);
      const follows = (other: TradingSessionEntity) =>
        seriesId !== null && other.seriesId === seriesId && other.startsAt > startsAt;
      const ids = (await this.upcoming(tx, vendorId))
        .filter(session => session.id === id || (request.andLater && follows(session)))
        .map(session => session.id);

      requireConfirmation(request, await this.tallies.liveForSessions(tx, ids), IF_CANCELLED);
      await tx.manager.update(TradingSessionEntity, { id: In(ids) }, { cancelledAt: new Date() });
      await this.changes.sessionsCancelled(tx, ids);
    });
  }

  private async placeOf(tx: Tx, vendorId: string, pitchId: string) {
    const { id, ...place } = await this.pitches.find(tx, vendorId, pitchId);
    return { ...place, pitchId: id };
  }

  private upcoming({ manager }: Tx, vendorId: string) {
    return manager.findBy(TradingSessionEntity, {
      vendorId,
      endsAt: MoreThan(new Date()),
      cancelledAt: IsNull(),
    });
  }

  private async unfinished({ manager }: Tx, vendorId: string, id: string) {
    const session = await manager.findOneBy(TradingSessionEntity, { id, vendorId });
    if (!session) throw noSuchSession();
    if (session.endsAt <= new Date())
      throw new ApiError('conflict', 'This session has already finished');
    return session;
  }
}
