export function generateMemoryRecords() {
  return {};
}
