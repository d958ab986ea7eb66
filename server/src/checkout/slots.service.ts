import { Injectable } from '@nestjs/common';
import type { SlotList } from '@trundle/shared/api/vendors';
import { toIso } from '@trundle/shared/londonTime';
import { readySlots } from '@trundle/shared/trading';
import { Database } from '../database/database.service';
import { fullSlots, readStall } from './stall';

@Injectable()
export class SlotsService {
  constructor(private readonly db: Database) {}

  async list(sessionId: string): Promise<SlotList> {
    const stall = await readStall(this.db, sessionId);
    const now = toIso(Date.now());
    const times = readySlots(stall.vendor, stall.session, now).map(toIso);
    const full = await fullSlots(this.db, stall, times);
    return { now, slots: times.map(at => ({ at, full: full.includes(at) })) };
  }
}
