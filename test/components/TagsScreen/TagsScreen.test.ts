import { screen } from '@testing-library/react-native';

import { buildReceipt, buildTag } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { enterText, pressButton, pressControl } from '@/test/support/events';
import { fillStorage, STORAGE_FULL_MESSAGE } from '@/test/support/faults';
import { getAnnouncements, getInput, getListItemTexts } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const [workTag, tripTag] = [buildTag({ name: 'Work' }), buildTag({ name: 'Trip' })];
const receipts = [[workTag.id], [workTag.id], [tripTag.id]].map((tagIds) => buildReceipt({ tagIds }));

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp({ receipts, tags: [workTag, tripTag], initialUrl: '/tags' });
});

function getTagTexts(): string[] {
  return getListItemTexts(screen.getAllByRole('button', { name: /^\d receipts?$/ })).map((texts) => texts.join(': '));
}

test('creates a tag in the next colour', async () => {
  await pressButton('New tag');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Orange');

  await enterText('Tag name', 'Home');
  await pressButton('Save');

  expect(getTagTexts()).toEqual(['Work: 2 receipts', 'Trip: 1 receipt', 'Home: 0 receipts']);
});

test('changes the name and the colour of a tag', async () => {
  await pressButton('Trip');
  await enterText('Tag name', 'Travel');
  await pressControl('radio', 'Teal');
  await pressButton('Save');

  await pressButton('Travel');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Teal');
});

test('keeps the typed name when the save fails', async () => {
  await pressButton('New tag');
  await enterText('Tag name', 'Home');
  fillStorage(services);

  await pressButton('Save');

  expect(getAnnouncements()).toEqual([STORAGE_FULL_MESSAGE]);
  expect(getInput('Tag name')).toHaveDisplayValue('Home');
});

test('merges a tag into an existing name after a confirmation', async () => {
  await pressButton('Trip');
  await enterText('Tag name', 'work');
  await pressButton('Save');
  await pressButton('Merge');

  expect(getTagTexts()).toEqual(['Work: 3 receipts']);
});

test('deletes a tag after a confirmation', async () => {
  await pressButton('Trip');
  await pressButton('Delete');
  await pressButton('Delete tag');

  expect(getTagTexts()).toEqual(['Work: 2 receipts']);
});
