export function generateHealthRecords() {
  return {};
}
