import { newId } from './newId';

it('makes version 4 UUIDs that owe nothing to Math.random', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const ids = [newId(), newId()];
  random.mockRestore();
  expect(ids[0]).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(ids[0]).not.toBe(ids[1]);
});
