import { Injectable } from '@nestjs/common';
import type { Profile, ProfileEdit } from '@trundle/shared/api/account';
import { invalidField } from '../common/api-error';
import { Database } from '../database/database.service';
import { GeocodeService } from '../geocode/geocode.service';
import { User } from './entities/user.entity';
import { lockUser } from './lock-user';
import { readProfile } from './read-profile';

@Injectable()
export class ProfileService {
  constructor(
    private readonly db: Database,
    private readonly geocode: GeocodeService,
  ) {}

  read(userId: string): Promise<Profile> {
    return readProfile(this.db, userId);
  }

  async edit(userId: string, edit: ProfileEdit): Promise<Profile> {
    const placed =
      edit.defaultAddress &&
      (await this.geocode.resolveAddress(edit.defaultAddress, 'defaultAddress'));

    return this.db.transaction(async tx => {
      const user = await lockUser(tx, userId);
      const defaultAddress = placed === undefined ? user.defaultAddress : placed;
      if (edit.nearbyAlerts && !defaultAddress)
        throw invalidField('defaultAddress', 'Add your address so that we know what is nearby');
      await tx.manager.update(User, userId, {
        name: edit.name === null ? '' : edit.name,
        phone: edit.phone === null ? '' : edit.phone,
        defaultAddress,
        nearbyAlerts: defaultAddress !== null && (edit.nearbyAlerts ?? user.nearbyAlerts),
        alertRadiusKm: edit.alertRadiusKm,
      });
      return readProfile(tx, userId);
    });
  }
}
