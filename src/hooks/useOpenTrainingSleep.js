import { useNavigation } from '@react-navigation/native';
import { useUid } from './useFamily';

/** Returns a function that opens a sleep of `plan`. A night entered by hand opens in its own form. */
export function useOpenTrainingSleep(plan) {
  const navigation = useNavigation();
  const uid = useUid();

  return function openSleep({ id, loggerId, wakingCount }) {
    if (loggerId === uid && wakingCount !== null) {
      navigation.navigate('TrainingNightForm', { planId: plan.id, eventId: id });
    } else {
      navigation.navigate('CareEvent', { eventId: id });
    }
  };
}
