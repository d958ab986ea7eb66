import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPointBounds } from './bounds';
import { SpatialMap } from './spatial-map';

const LONDON = { lat: 51.5, lng: -0.13 };
const LEEDS = { lat: 53.8, lng: -1.55 };

/** An edit with no `point` deletes its item. */
const EDIT = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  point: fc.constantFrom(LONDON, LEEDS, undefined),
});

test('after any edits, a scan visits exactly the items now in its radius', () => {
  const property = fc.property(fc.array(EDIT, { maxLength: 40, size: 'max' }), edits => {
    const items = new SpatialMap();
    for (const { id, point } of edits) {
      if (point) items.set({ id, ...getPointBounds([point]) });
      else items.delete(id);
    }
    const finalPoints = new Map(edits.map(({ id, point }) => [id, point]));
    const expectedIds = [...finalPoints.keys()].filter(id => finalPoints.get(id) === LONDON);

    const visitedIds: string[] = [];
    items.forEachNear(LONDON, 15, item => visitedIds.push(item.id));

    expect(visitedIds.sort()).toEqual(expectedIds.sort());
  });
  fc.assert(property, { seed: 7 });
});
