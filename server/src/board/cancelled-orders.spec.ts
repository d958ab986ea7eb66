import { describe, expect, it } from 'vitest';
import { useOrdering } from '../../test/ordering';

const { openStall, placed } = useOrdering();

const REASON = { reason: 'Out of gas' };

async function setUpOrder(traderOptions?: Parameters<typeof openStall>[0]) {
  const trader = await openStall(traderOptions);
  const { id } = await placed(trader);
  return { trader, id };
}

it('keeps an accepted order on the board after the vendor cancels it', async () => {
  const { trader, id } = await setUpOrder();
  await trader.move(id, 'accepted');
  await trader.move(id, 'cancelled', REASON);
  expect(await trader.board()).toMatchObject([{ id, cancelCause: 'vendor' }]);
});

it('removes a rejected order from the board', async () => {
  const { trader, id } = await setUpOrder();
  await trader.move(id, 'rejected', REASON);
  expect(await trader.board()).toEqual([]);
});

describe('cancelling a session', () => {
  it("keeps today's accepted orders on the board", async () => {
    const { trader, id } = await setUpOrder();
    await trader.move(id, 'accepted');
    await trader.cancelSession();
    expect(await trader.board()).toMatchObject([{ id, cancelCause: 'session_cancelled' }]);
  });

  it('removes orders that were not accepted', async () => {
    const { trader } = await setUpOrder();
    await trader.cancelSession();
    expect(await trader.board()).toEqual([]);
  });

  it('removes accepted orders for a later day', async () => {
    const { trader, id } = await setUpOrder({ hours: [48 * 60, 51 * 60] });
    await trader.move(id, 'accepted');
    await trader.cancelSession();
    expect(await trader.board()).toEqual([]);
  });
});
