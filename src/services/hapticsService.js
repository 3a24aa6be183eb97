import * as Haptics from 'expo-haptics';
import { logError } from './errorService';

export function playLogFeedback() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(logError);
}
