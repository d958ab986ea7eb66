import { formatTime } from '@trundle/shared/londonTime';
import { query } from '../../support/database';
import { addSession } from '../../support/trader';
import { addTrader, POSTCODE, TOMORROW } from '../steps/discover';
import { addFollower, enableAlerts } from '../steps/favourites';
import { expect, test } from '../support/journey';

const FINISHED_CHECKS = 'SELECT session_id FROM alert_rounds WHERE after_user_id IS NULL';

test('10. Nearby alert, once per session', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend, { northKm: 3, hours: TOMORROW });
  const customer = await addFollower(backend, trader);
  await enableAlerts(customer);
  const phone = await openPhone({ near: POSTCODE, as: customer });

  const session = await addSession(trader.client, trader.pitch.id, 0, 180);
  await expect(phone.notifications('Taco Trike is nearby')).toContainText(
    `At Market Square, 3.0 km away, until ${formatTime(session.endsAt)}.`,
  );

  // Deleting the check's progress makes the server check this session again from the start.
  await query(backend.databaseUrl, 'DELETE FROM alert_rounds');
  await expect.poll(() => query(backend.databaseUrl, FINISHED_CHECKS)).toHaveLength(1);
  expect(await query(backend.databaseUrl, 'SELECT * FROM alert_log')).toHaveLength(1);
  await expect.poll(() => customer.call('GET /v1/push/messages')).toEqual({ messages: [] });
  await expect(phone.notifications()).toHaveCount(1);
});
