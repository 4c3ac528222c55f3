import { screen } from '@testing-library/react-native';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast } from '@test/builders/roast';
import { installFakeTime } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { renderApp } from '@test/support/render-app';
import { getButton, getHeading, getPhaseBar, queryButton } from '@test/support/screen-queries';
import { fillFields, pressButton } from '@test/support/user-actions';

installFakeTime();

let context;

beforeEach(async () => {
  context = await renderApp({ profiles: [buildProfile()], logs: [buildCompletedRoast({ profileId: 'profile-1' })] });
  await pressButton('Profiles');
});

it('offers no edit for a built-in profile', () => {
  expect(getButton('Duplicate Medium')).toBeVisible();
  expect(queryButton('Edit Medium')).toBeNull();
});

it('duplicates a built-in profile as a custom one', async () => {
  await pressButton('Duplicate Dark', 'Save');

  expect(getButton('Edit Dark copy')).toBeVisible();
  expect(await readStoredRecords(context.store, 'profiles')).toContainEqual(
    expect.objectContaining({ name: 'Dark copy', developmentPct: 23, baseTotalSec: 750 }),
  );
});

it('updates the total and the phase bar while typing', async () => {
  await pressButton('Edit Filter');

  await fillFields({ Development: '25' });

  expect(screen.getByText('Total 110 %')).toBeVisible();
  expect(getPhaseBar('5:00', '3:30', '2:30')).toBeVisible();
});

it.each([
  ['Drying', '40'],
  ['Development', '15'],
])('clears the total error when %s is corrected', async (label, text) => {
  await pressButton('Edit Filter');
  await fillFields({ Development: '25' });
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/must total 100/);

  await fillFields({ [label]: text });

  expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
  ['a ratio below 5', { Drying: '61', Development: '4' }, 'Enter 5 to 90 %.'],
  ['a base time below 4:00', { 'Base time': '3:59' }, 'Enter a time from 4:00 to 25:00.'],
])('refuses %s', async (_, fields, message) => {
  await pressButton('Edit Filter');

  await fillFields(fields);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('shows an edit in the list', async () => {
  await pressButton('Edit Filter');

  await fillFields({ 'Base time': '12:15' });
  await pressButton('Save');

  expect(screen.getByText('Base time 12:15')).toBeVisible();
});

it('keeps the logs of a deleted profile under its last name', async () => {
  await pressButton('Edit Filter', 'Delete', 'Delete profile');
  expect(queryButton('Edit Filter')).toBeNull();

  await pressButton('Back', 'Logs');

  expect(getButton(/^#1/)).toHaveTextContent(/Filter/);
});

it('deletes a profile with unsaved changes without a second question', async () => {
  await pressButton('Edit Filter');
  await fillFields({ Name: 'Pour over' });

  await pressButton('Delete', 'Delete profile');

  expect(getHeading('Profiles')).toBeVisible();
});
