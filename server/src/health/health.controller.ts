import { Controller, Get } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { Database } from '../database/database.service';

@Access('public')
@Controller()
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get('health')
  async readiness() {
    await this.db.rows('SELECT 1');
    return { status: 'ok' };
  }

  @Get('v1/ping')
  ping() {}
}
