import { Injectable } from '@nestjs/common';
import { buildChartCells, buildChartSections, type ChartRow } from '@trundle/shared/allergenChart';
import { ALLERGEN_LABELS } from '@trundle/shared/allergens';
import { ADDS_NONE_OF_THE_14, NONE_OF_THE_14 } from '@trundle/shared/allergenWords';
import { formatPhone } from '@trundle/shared/fields/contact';
import { formatLondon } from '@trundle/shared/londonTime';
import { customerMenu } from '@trundle/shared/menuRules';
import { VendorsService } from '../vendors/vendors.service';
import { renderAllergenChart, renderCells } from './allergen-chart.template';
import { MenusService } from './menus.service';

const formatLongDate = (instant: string) => formatLondon(instant, 'd MMMM yyyy');

const buildTableRow = (row: ChartRow) => ({
  cells: renderCells(buildChartCells(row.allergens)),
  noneLabel: row.isOption ? ADDS_NONE_OF_THE_14 : NONE_OF_THE_14,
  ...row,
});

@Injectable()
export class AllergenChartService {
  constructor(
    private readonly vendors: VendorsService,
    private readonly menus: MenusService,
  ) {}

  async renderPage(vendorId: string): Promise<string> {
    const { vendor, now } = await this.vendors.detail(vendorId);
    const menu = customerMenu(await this.menus.getFullMenu(vendorId));
    return renderAllergenChart({
      vendor,
      phone: formatPhone(vendor.phone),
      confirmedOn: menu.allergensConfirmedAt && formatLongDate(menu.allergensConfirmedAt),
      today: formatLongDate(now),
      sections: buildChartSections(menu).map(({ title, rows }) => ({
        title,
        rows: rows.map(buildTableRow),
      })),
      columns: ALLERGEN_LABELS,
    });
  }
}
