import { contains } from '../../support/trader';
import { addDish, getBasketChanges, getBasketLine, viewBasket } from '../steps/menu';
import { setUpMenu, updateStock } from '../steps/menuSetup';
import { updateMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Fixtures } from '../steps/orderSetup';

/** A basket of a Burrito and a Lemonade, opened after the trader added sesame to the Burrito. */
async function setUpChangedBasket(fixtures: Fixtures) {
  const { trader, phone } = await setUpMenu(fixtures);
  await addDish(phone, 'Burrito');
  await addDish(phone, 'Lemonade');
  await updateMenuItem(trader, 'Burrito', { allergens: contains('gluten', 'milk', 'sesame') });
  await viewBasket(phone);
  await expect(getBasketChanges(phone)).toBeVisible();
  return phone;
}

test('An allergen added since choosing is named in the basket', async ({ backend, openPhone }) => {
  const phone = await setUpChangedBasket({ backend, openPhone });
  await expect(getBasketChanges(phone)).toContainText('It now contains Sesame');
});

test('Checkout is disabled until the changes are accepted', async ({ backend, openPhone }) => {
  const phone = await setUpChangedBasket({ backend, openPhone });
  await expect(phone.button('Checkout')).toBeDisabled();
  await phone.tap('Accept changes');
  await expect(phone.button('Checkout')).toBeEnabled();
});

test('Removing the changed line enables Checkout', async ({ backend, openPhone }) => {
  const phone = await setUpChangedBasket({ backend, openPhone });
  await phone.tap('Remove Burrito');
  await expect(phone.button('Checkout')).toBeEnabled();
});

test("Undo restores a line's unaccepted change", async ({ backend, openPhone }) => {
  const phone = await setUpChangedBasket({ backend, openPhone });
  await phone.tap('Remove Burrito');
  await phone.tap('Undo');
  await expect(getBasketChanges(phone)).toContainText('It now contains Sesame');
});

test('A line that has sold out is removed, with the reason', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Burrito');
  await updateStock(trader, 'Burrito', { soldOut: true });
  await viewBasket(phone);
  await expect(getBasketChanges(phone)).toContainText('Sold out, so it has been taken out');
  await expect(getBasketLine(phone, 'Burrito')).toBeHidden();
});
