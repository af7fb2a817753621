import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { buildManualItem } from '../../../test/support/pantry-builders';
import { shareList } from './share-list';

test.each([
  ['shared', undefined],
  ['cancelled', undefined],
  ['copied', 'List copied. Paste it into a message or a note.'],
  ['failed', 'Couldn’t share the list. Try again.'],
])('the share result %s shows the toast %j', async (result, expectedMessage) => {
  const app = createTestApp({ stores: { shoppingList: { items: [buildManualItem('foil')] } } });
  app.ports.share.shareText.mockResolvedValue(result);

  await shareList(app);

  expect(getToastMessage(app)).toBe(expectedMessage);
});
