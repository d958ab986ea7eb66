import { Controller, Get, Header, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Access } from '../access/access.decorator';
import { IdParam } from '../common/id-param.decorator';
import { SerialisedJson } from '../common/serialised-json';
import { AllergenChartService } from './allergen-chart.service';
import { MenusService } from './menus.service';

@Access('public')
@Controller('v1/vendors/:id')
export class MenusController {
  constructor(
    private readonly menus: MenusService,
    private readonly charts: AllergenChartService,
  ) {}

  @Get('menu')
  @SerialisedJson()
  getMenu(@IdParam() id: string): Promise<string> {
    return this.menus.getCustomerMenuJson(id);
  }

  @Get('allergen-chart')
  @Header('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
  async chart(
    @IdParam() id: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    const page = await this.charts.renderPage(id);
    // Set only now, since a refusal is JSON.
    reply.type('text/html; charset=utf-8');
    return page;
  }
}
