export function generateBalanceRecords() {
  return {};
}
