import { Injectable } from '@nestjs/common';
import type { Address, AddressInput, Geocoded } from '@trundle/shared/api/geocode';
import type { Point } from '@trundle/shared/distance';
import { MESSAGES } from '@trundle/shared/messages';
import { ApiError, invalidField, notFound } from '../common/api-error';
import { PostcodesService } from './postcodes.service';
import { readPlace } from './read-place';
import { TownsService } from './towns.service';

const UNKNOWN_POSTCODE = "We don't know that postcode yet. Check it, or use your location.";

@Injectable()
export class GeocodeService {
  constructor(
    private readonly postcodes: PostcodesService,
    private readonly towns: TownsService,
  ) {}

  async search(text: string): Promise<Geocoded> {
    const found = await this.find(text);
    if (!found) throw notFound(MESSAGES.placeNotFound);
    return found;
  }

  async resolveAddress(
    { line1, town, postcode, position }: AddressInput,
    field = 'address',
  ): Promise<Address> {
    const { lat, lng } = await this.locate(postcode, `${field}.postcode`, position);
    return { line1, town, postcode, lat, lng };
  }

  /** Never a town's or a district's centre, which could be miles from the door. */
  async locate(postcode: string, field: string, ifUnknown?: Point): Promise<Point> {
    const point = (await this.postcodes.position(postcode)) ?? ifUnknown;
    if (point) return point;
    throw new ApiError('unknown_postcode', UNKNOWN_POSTCODE, {
      fields: { [field]: UNKNOWN_POSTCODE },
    });
  }

  private async find(text: string): Promise<Geocoded | undefined> {
    const reading = readPlace(text);
    switch (reading.kind) {
      case 'malformed':
        throw invalidField(
          'q',
          "That postcode doesn't look right. Enter it like M1 1AE, or try a town.",
        );
      case 'town':
        return this.towns.find(reading.text);
      case 'postcode': {
        const point = await this.postcodes.position(reading.postcode);
        return point && { label: reading.postcode, ...point, kind: 'postcode', others: [] };
      }
      case 'district': {
        const point = await this.postcodes.centre(reading.district);
        const label = `${reading.district.outcode} ${reading.district.sector ?? ''}`.trim();
        return point && { label, ...point, kind: 'district', others: [] };
      }
    }
  }
}
