export default function HandoverCard() {
  return null;
}
