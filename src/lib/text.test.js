import { getInitials } from './text';

test.each([
  ['Om Prakash Goyal', 'OG'],
  ['anil', 'A'],
  ['सुनीता अग्रवाल', 'सु'],
  ['प्रिया', 'प्रि'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
