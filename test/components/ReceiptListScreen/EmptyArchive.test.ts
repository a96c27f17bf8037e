import { screen } from '@testing-library/react-native';

import { buildDraft, buildPdfPages } from '@/test/fakes/builders';
import { pressButton } from '@/test/support/events';
import { getButton, getTexts } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

test('offers to restore from a backup', async () => {
  await renderApp();

  await pressButton('Restore from a backup');

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/^Restore/);
});

test('counts a PDF of several pages and a typed entry as one draft each', async () => {
  const drafts = [
    buildDraft({ source: 'files', pages: buildPdfPages(3) }),
    buildDraft({ source: 'manual', pages: [], typedValues: { storeName: 'Taxi' } }),
  ];

  await renderApp({ drafts });

  expect(getTexts(getButton('Review now'))).toEqual(['2 drafts are not saved yet.', 'Review now']);
});
