import { parsePhone } from './phoneNumbers';

test.each([
  '+91 90000 00012',
  '090000-00012',
  '919000000012',
  '९०००० ०००१२',
  '\u202A+91 (90000) 00012\u202C',
])('%s is parsed as one number', (text) => {
  expect(parsePhone(text)).toBe('9000000012');
});

test('a 10-digit number that starts with 91 keeps its digits', () => {
  expect(parsePhone('9160912345')).toBe('9160912345');
});

test.each(['', '900000001', '+1 9000000012', '90000o0012'])(
  '"%s" is not a phone number',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);
