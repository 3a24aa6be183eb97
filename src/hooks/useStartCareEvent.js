import { useNavigation } from '@react-navigation/native';
import { FORM_FIRST_TYPES } from '../constants/careTypes';
import { useLogCareEvent } from './useLogCareEvent';

/** Returns a function that logs `type` now, or opens its form when the type needs text first. */
export function useStartCareEvent() {
  const navigation = useNavigation();
  const logCareEvent = useLogCareEvent();

  return function startCareEvent({ childId, type }) {
    if (FORM_FIRST_TYPES.includes(type)) {
      navigation.navigate('NewCareEvent', { childId, type });
    } else {
      logCareEvent({ childId, type });
    }
  };
}
