import { Injectable } from '@nestjs/common';
import { allergenChart } from '@trundle/shared/allergenChart';
import { ALLERGEN_LABELS } from '@trundle/shared/allergens';
import { LEVEL_LABELS, NONE_OF_THE_14 } from '@trundle/shared/allergenWords';
import { formatPhone } from '@trundle/shared/fields/contact';
import { formatLondon } from '@trundle/shared/londonTime';
import { customerMenu } from '@trundle/shared/menuRules';
import { VendorsService } from '../vendors/vendors.service';
import { renderAllergenChart } from './allergen-chart.template';
import { MenusService } from './menus.service';

const longDate = (instant: string) => formatLondon(instant, 'd MMMM yyyy');

@Injectable()
export class AllergenChartService {
  constructor(
    private readonly vendors: VendorsService,
    private readonly menus: MenusService,
  ) {}

  async page(vendorId: string): Promise<string> {
    const { vendor, now } = await this.vendors.detail(vendorId);
    const menu = customerMenu(await this.menus.getFullMenu(vendorId));
    return renderAllergenChart({
      vendor,
      phone: formatPhone(vendor.phone),
      confirmedOn: menu.allergensConfirmedAt && longDate(menu.allergensConfirmedAt),
      today: longDate(now),
      sections: allergenChart(menu),
      columns: ALLERGEN_LABELS,
      levels: LEVEL_LABELS,
      none: NONE_OF_THE_14,
    });
  }
}
