import { NONE } from '../../support/trader';
import { getOptionRow, openDish } from '../steps/menu';
import { buildOptionGroup, setUpMenu } from '../steps/menuSetup';
import { expect, test } from '../support/journey';

test('4. Option limits', async ({ backend, openPhone }) => {
  const groups = [buildOptionGroup('Salsa', { Mild: NONE, Hot: NONE })];
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { items: [{ name: 'Taco', pricePence: 700, groups }] },
  );
  await openDish(phone, 'Taco');
  const addButton = phone.button('Add £7.00');

  await addButton.dispatchEvent('click');
  await expect(addButton).toBeDisabled();
  await expect(phone.text('Salsa: choose 1')).toBeVisible();

  await getOptionRow(phone, 'Mild').click();
  await addButton.click();
  await expect(phone.button('View basket, 1 item, £7.00')).toBeVisible();
});
