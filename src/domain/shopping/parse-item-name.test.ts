import { parseItemName } from './parse-item-name';

test.each([
  ['  foil ', 'foil'],
  ['paper\r\n towels', 'paper towels'],
  ['<b>foil</b>', '<b>foil</b>'],
  ['a'.repeat(60), 'a'.repeat(60)],
  ['🍋'.repeat(60), '🍋'.repeat(60)],
])('accepts %j', (text, value) => {
  expect(parseItemName(text)).toEqual({ status: 'valid', value });
});

test.each(['', '   ', '\n\t', '\u200b'])('refuses the blank name %j', (text) => {
  expect(parseItemName(text).message).toBe('Type a name for the item.');
});

test('refuses 61 characters', () => {
  expect(parseItemName('a'.repeat(61)).message).toBe(
    'A name can have up to 60 characters. This one has 61.',
  );
});
