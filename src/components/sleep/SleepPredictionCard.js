export default function SleepPredictionCard() {
  return null;
}
