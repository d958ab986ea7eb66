import { Injectable } from '@nestjs/common';
import type { PitchInput, SavedPitch } from '@trundle/shared/api/trader';
import { LIMITS } from '@trundle/shared/limits';
import { samePitch } from '@trundle/shared/trading';
import { ApiError, invalidField, notFound } from '../common/api-error';
import { Database, type Sql } from '../database/database.service';
import { GeocodeService } from '../geocode/geocode.service';
import { PitchEntity } from '../sessions/entities/pitch.entity';
import { editVendor } from '../vendors/vendor-lock';

@Injectable()
export class PitchesService {
  constructor(
    private readonly db: Database,
    private readonly geocode: GeocodeService,
  ) {}

  list(vendorId: string, sql: Sql = this.db): Promise<SavedPitch[]> {
    return sql.manager.find(PitchEntity, {
      select: { id: true, placeLabel: true, postcode: true, lat: true, lng: true },
      where: { vendorId },
      order: { createdAt: 'ASC' },
    });
  }

  async find(sql: Sql, vendorId: string, id: string): Promise<SavedPitch> {
    const found = (await this.list(vendorId, sql)).find(pitch => pitch.id === id);
    if (!found) throw notFound("That isn't one of your saved pitches");
    return found;
  }

  /** Saving the same pitch again gives the first, so a repeated tap adds nothing. */
  async add(vendorId: string, { placeLabel, postcode, position }: PitchInput): Promise<SavedPitch> {
    const point = position ?? (postcode && (await this.geocode.locate(postcode, 'postcode')));
    if (!point) throw invalidField('postcode', 'Enter a postcode, or use your location');
    const pitch = { placeLabel, postcode: postcode ?? null, lat: point.lat, lng: point.lng };

    return editVendor(this.db, vendorId, async tx => {
      const saved = await this.list(vendorId, tx);
      const twin = saved.find(each => samePitch(each, pitch) && each.postcode === pitch.postcode);
      if (twin) return twin;
      if (saved.length >= LIMITS.pitchesPerVendor)
        throw new ApiError(
          'invalid',
          `You can save up to ${LIMITS.pitchesPerVendor} pitches. Remove one first.`,
        );
      const { id } = await tx.manager.save(PitchEntity, { ...pitch, vendorId });
      return { id, ...pitch };
    });
  }

  async remove(vendorId: string, id: string): Promise<void> {
    await editVendor(this.db, vendorId, async tx => {
      await this.find(tx, vendorId, id);
      await tx.manager.delete(PitchEntity, id);
    });
  }
}
