import { Injectable } from '@nestjs/common';
import type { Favourite, FavouriteEdit, FavouriteList } from '@trundle/shared/api/favourites';
import { LIMITS } from '@trundle/shared/limits';
import { MESSAGES } from '@trundle/shared/messages';
import { ApiError, notFound } from '../common/api-error';
import { Database } from '../database/database.service';
import { isoTime, jsonList, selectJsonText } from '../database/json.sql';
import { listedSessionsJson } from '../sessions/session.sql';
import { lockUser } from '../users/lock-user';
import { vendorSummaryJson } from '../vendors/vendor.sql';
import { FavouriteEntity } from './entities/favourite.entity';

const SELECT = `
  SELECT ${vendorSummaryJson('v')} AS vendor, ${listedSessionsJson('v', '$2::timestamptz')} AS sessions,
    f.muted, latest.id AS "lastOrderId"
  FROM favourites f
  JOIN vendors v ON v.id = f.vendor_id
  LEFT JOIN (
    SELECT DISTINCT ON (vendor_id) vendor_id, id FROM orders
    WHERE user_id = $1 AND status = 'completed' ORDER BY vendor_id, created_at DESC
  ) latest USING (vendor_id)
  WHERE f.user_id = $1`;

const SELECT_LIST = {
  name: 'select-favourites',
  text: selectJsonText<FavouriteList>({
    favourites: jsonList('favourite', `FROM (${SELECT} ORDER BY v.search_key, v.id) favourite`),
    now: isoTime('$2::timestamptz'),
  }),
};

const SAVE = `
  INSERT INTO favourites AS f (user_id, vendor_id, muted)
  SELECT $1, id, coalesce($3, false) FROM vendors WHERE id = $2
  ON CONFLICT (user_id, vendor_id) DO UPDATE SET muted = coalesce($3, f.muted)`;

const FULL = `You can keep ${LIMITS.favourites} favourites. Remove one to make room`;

@Injectable()
export class FavouritesService {
  constructor(private readonly db: Database) {}

  getListJson(userId: string): Promise<string> {
    return this.db.queryJsonText(SELECT_LIST, [userId, new Date()]);
  }

  save(userId: string, vendorId: string, { muted }: FavouriteEdit): Promise<Favourite> {
    return this.db.transaction(async tx => {
      await lockUser(tx, userId);
      await tx.rows(SAVE, [userId, vendorId, muted]);
      if ((await tx.manager.countBy(FavouriteEntity, { userId })) > LIMITS.favourites)
        throw new ApiError('conflict', FULL);
      const one = `${SELECT} AND f.vendor_id = $3`;
      const [saved] = await tx.rows<Favourite>(one, [userId, new Date(), vendorId]);
      if (!saved) throw notFound(MESSAGES.vendorNotFound);
      return saved;
    });
  }

  async remove(userId: string, vendorId: string): Promise<void> {
    await this.db.manager.delete(FavouriteEntity, { userId, vendorId });
  }
}
