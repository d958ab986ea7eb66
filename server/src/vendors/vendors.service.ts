import { Injectable } from '@nestjs/common';
import type { VendorDetail } from '@trundle/shared/api/vendors';
import { MESSAGES } from '@trundle/shared/messages';
import { notFound } from '../common/api-error';
import { Database } from '../database/database.service';
import { listedSessionsJson } from '../sessions/session.sql';
import { vendorJson } from './vendor.sql';

const DETAIL = {
  name: 'vendor-detail',
  text: `SELECT ${vendorJson('v')} AS vendor, ${listedSessionsJson('v', '$2::timestamptz')} AS sessions
         FROM vendors v WHERE v.id = $1`,
};

@Injectable()
export class VendorsService {
  constructor(private readonly db: Database) {}

  async detail(id: string): Promise<VendorDetail> {
    const now = new Date().toISOString();
    const [found] = await this.db.rows<Omit<VendorDetail, 'now'>>(DETAIL, [id, now]);
    if (!found) throw notFound(MESSAGES.vendorNotFound);
    return { ...found, now };
  }
}
