import { splitLinks } from './links';

test.each([
  ['See https://sabha.example/a?b=1.', ['https://sabha.example/a?b=1']],
  ['देखें www.sabha.example।', ['https://www.sabha.example']],
  ['Call +91 90000 00012 or ९०००० ०००१३', ['tel:+919000000012', 'tel:+919000000013']],
  ['Office: 0141-2345678', ['tel:+911412345678']],
  ['On 14-01-2027 10 am, account 12345678901234', []],
])('the links in "%s" are %j', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});
