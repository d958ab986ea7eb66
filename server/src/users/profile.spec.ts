import type { ProfileEdit } from '@trundle/shared/api/account';
import { expect, test } from 'vitest';
import { useServer } from '../../test/harness';

const server = useServer();

const HOME = { line1: '1 Sample Street', town: 'Manchester', postcode: 'm11ae' };

async function editor() {
  const client = await server.signedIn();
  return (body: ProfileEdit) => client.call('PATCH /v1/profile', { body });
}

test('cleans what is typed, keeps what is left out, and clears on null', async () => {
  const edit = await editor();
  await edit({ name: '  Sample   Customer ', phone: '+44 (0)7700 900123', defaultAddress: HOME });
  expect(await edit({ alertRadiusKm: 3 })).toMatchObject({
    name: 'Sample Customer',
    phone: '+447700900123',
    defaultAddress: { postcode: 'M1 1AE', lat: expect.closeTo(53.48, 1) },
    alertRadiusKm: 3,
  });
  expect(await edit({ name: null, phone: '' })).toMatchObject({ name: '', phone: '' });
});

test('alerts are never on without an address', async () => {
  const edit = await editor();
  await expect(edit({ nearbyAlerts: true })).rejects.toHaveProperty('fields.defaultAddress');
  expect((await edit({ nearbyAlerts: true, defaultAddress: HOME })).nearbyAlerts).toBe(true);
  expect((await edit({ defaultAddress: null })).nearbyAlerts).toBe(false);
});

test('a postcode that the table lacks needs a position', async () => {
  const edit = await editor();
  const belfast = { ...HOME, town: 'Belfast', postcode: 'BT1 5GS' };
  await expect(edit({ defaultAddress: belfast })).rejects.toHaveProperty(
    'code',
    'unknown_postcode',
  );
  const position = { lat: 54.5966, lng: -5.9301 };
  const { defaultAddress } = await edit({ defaultAddress: { ...belfast, position } });
  expect(defaultAddress).toEqual({ ...belfast, ...position });
});

test('names each faulty field by its path, and saves none of the rest', async () => {
  const edit = await editor();
  const refusal = await edit({
    name: 'Sample Customer',
    phone: '123',
    alertRadiusKm: 11,
    nearbyAlerts: null as any,
    defaultAddress: { ...HOME, postcode: 'nowhere' },
  }).catch(error => error);
  expect(Object.keys(refusal.fields).sort()).toEqual([
    'alertRadiusKm',
    'defaultAddress.postcode',
    'nearbyAlerts',
    'phone',
  ]);
  expect((await edit({})).name).toBe('');
});
