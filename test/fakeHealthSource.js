export function createFakeHealthSource() {
  return {};
}
