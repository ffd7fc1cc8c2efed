import { calculateAge, maskTypedDate, parseTypedDate } from './birthDates';

function typeCharacters(characters) {
  return [...characters].reduce((text, character) => maskTypedDate(text + character, text), '');
}

test.each(['04081968', '4/8/1968', '04-08-1968', '4.8.1968', '०४०८१९६८'])(
  'typing %s gives 4 August 1968',
  (text) => {
    expect(parseTypedDate(typeCharacters(text))).toBe('1968-08-04');
  },
);

test('a pasted ISO date is not read as day first', () => {
  expect(maskTypedDate('1968-08-04')).toBe('04 / 08 / 1968');
});

test('backspace removes a separator', () => {
  expect(maskTypedDate('14 /', '14 / ')).toBe('14');
});

test.each([' / 08 / 1968', '14 /  / 1968', '145 / 08 / 1968'])(
  'correcting one part of "%s" leaves the others in place',
  (text) => {
    expect(maskTypedDate(text, '14 / 08 / 1968')).toBe(text);
  },
);

test.each(['31 / 02 / 1975', '14 / 08 / 68', ''])('"%s" is not a date', (text) => {
  expect(parseTypedDate(text)).toBeNull();
});

test('age changes at midnight in India', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.parse('2027-01-10T18:30:00Z'));
  expect(calculateAge('2009-01-11')).toBe(18);
});
