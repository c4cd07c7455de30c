/** Returns the initials of the first and last word of `name`, skipping words such as "(she/her)" and emoji. */
export function getInitials(name) {
  const initials = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(/^[\p{L}\p{N}]/u) ?? []);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}
