import { describe, expect, it } from 'vitest';
import { buildLine } from './orderLines';
import { changesWhilePaying, fitsMovedSession } from './orderRecheck';
import { at, declares, kmNorth, SESSION, taco, VENDOR } from './test/samples';
import { pitchOf } from './trading';

const order = (session = {}, address: any = null) => ({
  lines: [buildLine(taco(), [], 1)],
  slotAt: at('14:00'),
  pitch: pitchOf(SESSION),
  session: { ...SESSION, ...session },
  address,
});

describe('while paying', () => {
  const kinds = ({ session, vendor, ...facts }: any) =>
    changesWhilePaying(order(session), {
      vendor: { ...VENDOR, ...vendor },
      items: [taco()],
      slotFull: false,
      now: at('13:44'),
      ...facts,
    }).map(change => change.kind);

  it.each([{}, { now: at('13:46:30') }, { vendor: { pausedUntil: at('13:50') } }])(
    'an order stands given %j',
    given => expect(kinds(given)).toEqual([]),
  );

  it.each([
    ['allergens', { items: [taco({ allergens: declares(['milk'], ['eggs']) })] }],
    ['pitch', { session: kmNorth(1) }],
    ['slot_full', { slotFull: true }],
    ['slot_lapsed', { now: at('13:47') }],
    ['slot_lapsed', { now: at('14:00:01'), vendor: { prepMinutes: 0 } }],
    ['slot_lapsed', { session: { endsAt: at('13:45') } }],
    ['slot_lapsed', { session: { acceptingOrders: false } }],
    ['slot_lapsed', { vendor: { active: false } }],
  ])('%s is found given %j', (kind, given) => expect(kinds(given)).toEqual([kind]));
});

describe('when a session moves', () => {
  it('a collection fits anywhere, but only within the hours', () => {
    expect(fitsMovedSession(order(kmNorth(9)), 3)).toBe(true);
    expect(fitsMovedSession(order({ endsAt: at('13:59') }), 3)).toBe(false);
  });

  it('a delivery fits within the radius, or when it is no further than before', () => {
    expect(fitsMovedSession(order(kmNorth(4), kmNorth(2)), 3)).toBe(true);
    expect(fitsMovedSession(order(kmNorth(6), kmNorth(2)), 3)).toBe(false);
    expect(fitsMovedSession(order({ endsAt: at('15:00') }, kmNorth(2)), 1)).toBe(true);
  });
});
