import { abortRequests } from '../steps/network';
import { setUpVendorMode } from '../steps/trader';
import { expect, test } from '../support/journey';

const SMALL_PHONE = { context: { viewport: { width: 320, height: 568 } } };

test("a failed list's retry button can be scrolled to at 200% text", async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpVendorMode({ backend, openPhone }, {}, SMALL_PHONE);
  await phone.tap(/^Sessions/);
  await phone.setTextSize(200);
  await abortRequests(phone, /\/v1\/trader\/sessions/);
  await phone.role('radio', 'Past').click();

  // A wheel event is used because scrollIntoView also scrolls containers that a user cannot.
  await phone.role('heading', "We couldn't load your sessions").hover({ position: { x: 1, y: 1 } });
  await phone.page.mouse.wheel(0, 1000);
  await expect(phone.button('Try again')).toBeInViewport({ ratio: 1 });
});
