import { buildShoppingItem } from '../../../test/support/pantry-builders';
import { editItemAmount } from './edit-item-amount';

function editAmount(unit, text) {
  return editItemAmount(buildShoppingItem('r-101', 'potato', { unit }), text);
}

test.each([
  ['', '3', 3, ''],
  ['cup', ' 1½ Cups ', 1.5, 'cup'],
  ['cup', '1 1/2 cups', 1.5, 'cup'],
  ['lb', '1 lb 4 oz', 1.25, 'lb'],
  ['lb', '.5 lb', 0.5, 'lb'],
  ['lb', '8 oz.', 0.5, 'lb'],
  ['g', '1,5kg', 1500, 'g'],
  ['g', '1,500 g', 1500, 'g'],
  ['tsp', 'a pinch', 1 / 16, 'tsp'],
  ['lb', '2 bags', 2, 'bags'],
])('an item in unit %j edited to %j becomes %d %s', (unit, text, expectedQty, expectedUnit) => {
  expect(editAmount(unit, text).value).toMatchObject({
    qty: expect.closeTo(expectedQty, 9),
    unit: expectedUnit,
  });
});

test('empty text clears the amount', () => {
  expect(editAmount('lb', ' ').value.qty).toBeNull();
});

test.each(['lots', '-2', '0', '1/0', '100000', '1 lb 2 cups', '9'.repeat(500)])(
  'refuses %j',
  (text) => {
    expect(editAmount('lb', text).status).toBe('invalid');
  },
);
