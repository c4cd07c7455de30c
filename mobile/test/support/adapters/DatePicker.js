export function DatePicker() {
  return null;
}
