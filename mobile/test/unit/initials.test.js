import { getInitials } from '../../src/utils/initials';

test.each([
  ['Maya', 'M'],
  [' maya de la Torre ', 'MT'],
  ['Maya Torres (she/her)', 'MT'],
  ['✂️ Maya 💈', 'M'],
  ['Đặng Ánh'.normalize('NFD'), 'ĐÁ'],
  ['', ''],
])('getInitials("%s") is "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
