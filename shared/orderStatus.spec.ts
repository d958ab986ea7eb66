import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isLive, mayMove, moneyGoal, STATUS_LABELS, type OrderStatus } from './orderStatus';
import { always } from './test/arbitraries';
import { at, declares } from './test/samples';

const STATUSES = Object.keys(STATUS_LABELS) as OrderStatus[];
const ACTORS = ['customer', 'vendor', 'system'] as const;
const ALLERGY = { allergens: ['peanuts'], details: '' };
const CORRECTION = { lineIndex: 0, added: declares(['eggs']), at: at('12:00') };
const PLAIN = {
  fulfilment: 'collection',
  allergy: null,
  allergySeenAt: null,
  corrections: [],
  sessionMovedAt: null,
};

const movesFrom = (status: OrderStatus, given: any = {}) =>
  STATUSES.flatMap(to =>
    ACTORS.filter(by => mayMove({ ...PLAIN, ...given, status }, to, by)).map(by => `${by}>${to}`),
  );

it.each<[OrderStatus, string]>([
  ['pending_payment', 'system>placed system>cancelled'],
  [
    'placed',
    'vendor>accepted system>accepted vendor>rejected customer>cancelled vendor>cancelled system>cancelled',
  ],
  ['accepted', 'vendor>ready vendor>cancelled system>cancelled'],
  ['ready', 'vendor>completed vendor>cancelled system>cancelled'],
  ['out_for_delivery', 'vendor>completed vendor>cancelled system>cancelled'],
  ['completed', ''],
  ['rejected', ''],
  ['cancelled', ''],
])('allows only these moves from %s', (status, moves) => {
  expect(movesFrom(status).join(' ')).toBe(moves);
});

it('holds an order with an allergy until the kitchen has seen it', () => {
  const seen = { allergy: ALLERGY, allergySeenAt: at('12:00') };
  expect(movesFrom('placed', { allergy: ALLERGY })).not.toContain('vendor>accepted');
  expect(movesFrom('placed', { allergy: ALLERGY })).toContain('system>accepted');
  expect(movesFrom('placed', seen)).toContain('vendor>accepted');
  expect(movesFrom('accepted', seen)).toContain('vendor>ready');
});

it.each([{ corrections: [CORRECTION] }, { sessionMovedAt: at('12:00') }])(
  'lets the customer cancel up to the handover after %j',
  change => {
    for (const status of ['accepted', 'ready', 'out_for_delivery'] as const)
      expect(movesFrom(status, change)).toContain('customer>cancelled');
    expect(movesFrom('completed', change)).toEqual([]);
  },
);

it('brings every order to an end, with its money only ever going forwards', () => {
  const orders = fc.record({
    fulfilment: fc.constantFrom('collection', 'delivery'),
    allergy: fc.constantFrom(null, ALLERGY),
    corrections: fc.constantFrom([], [CORRECTION]),
  });
  const choices = fc.infiniteStream(fc.oneof(fc.constant(0), fc.nat()));
  const endings = new Set<OrderStatus>();
  always(
    fc.property(orders, choices, (order, choice) => {
      const path: OrderStatus[] = ['pending_payment'];
      for (let moves; (moves = movesFrom(path.at(-1)!, order)).length > 0;) {
        const next = moves[choice.next().value % moves.length].split('>')[1] as OrderStatus;
        expect(path).not.toContain(next);
        path.push(next);
      }
      const end = path.at(-1)!;
      const goals = path.map(status => ['held', 'paid', 'returned'].indexOf(moneyGoal(status)));
      endings.add(end);
      expect(isLive(end)).toBe(false);
      expect(goals).toEqual([...goals].sort());
      expect(moneyGoal(end)).toBe(end === 'completed' ? 'paid' : 'returned');
      if (end !== 'completed') return;
      const handover = order.fulfilment === 'delivery' ? 'out_for_delivery' : 'ready';
      expect(path).toEqual(['pending_payment', 'placed', 'accepted', handover, 'completed']);
      expect(order.allergy).toBeNull();
    }),
  );
  expect([...endings].sort()).toEqual(['cancelled', 'completed', 'rejected']);
});
