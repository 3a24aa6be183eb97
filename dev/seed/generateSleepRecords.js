export function generateSleepRecords() {
  return {};
}
