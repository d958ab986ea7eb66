import { expectNoViolations } from '../steps/accessibility';
import { POSTCODE } from '../steps/discover';
import { test } from '../support/journey';

test('Account has no accessibility violations', async ({ backend, openPhone }) => {
  const phone = await openPhone({ near: POSTCODE, as: await backend.client().signIn() });
  await phone.tab('Account');
  await expectNoViolations(phone.button('Sign out'));
});

test('Sign in has no accessibility violations', async ({ openPhone }) => {
  const phone = await openPhone({ near: POSTCODE });
  await phone.tab('Account');
  await phone.tap('Sign in or create account');
  await expectNoViolations(phone.field('E-mail'));
});

test('Profile has no accessibility violations', async ({ backend, openPhone }) => {
  const phone = await openPhone({ near: POSTCODE, as: await backend.client().signIn() });
  await phone.tab('Account');
  await phone.tap(/^Profile/);
  await phone.tap('Add an address');
  await expectNoViolations(phone.field('Postcode'));
});

test('Privacy and credits has no accessibility violations', async ({ openPhone }) => {
  const phone = await openPhone({ near: POSTCODE });
  await phone.tab('Account');
  await phone.tap('Privacy and credits');
  await expectNoViolations(phone.role('heading', 'Credits'));
});

test('Delete my data has no accessibility violations', async ({ backend, openPhone }) => {
  const phone = await openPhone({ near: POSTCODE, as: await backend.client().signIn() });
  await phone.tab('Account');
  await phone.tap('Delete my data');
  await expectNoViolations(phone.text('What vendors keep'));
});
