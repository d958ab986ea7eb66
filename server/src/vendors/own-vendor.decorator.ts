import { Injectable, type PipeTransform } from '@nestjs/common';
import { UserId } from '../access/caller';
import { notFound } from '../common/api-error';
import { Database } from '../database/database.service';

const OWNED = { name: 'own-vendor-id', text: 'SELECT id FROM vendors WHERE owner_user_id = $1' };

@Injectable()
class OwnVendorPipe implements PipeTransform<string, Promise<string>> {
  constructor(private readonly db: Database) {}

  async transform(userId: string): Promise<string> {
    const [vendor] = await this.db.rows<{ id: string }>(OWNED, [userId]);
    if (!vendor) throw notFound('Set up your vendor profile first');
    return vendor.id;
  }
}

/** The id of the vendor that the signed-in caller runs. */
export const OwnVendorId = () => UserId(OwnVendorPipe);
