import NetInfo from '@react-native-community/netinfo';
import { networkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %p is reported as %p', (isConnected, expected) => {
  const onChange = jest.fn();
  networkMonitor.subscribe(onChange);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ['wifi', [true, true]],
  ['cellular', [true, false, true]],
])('wifi and then %s is reported as %j', (nextType, expected) => {
  const onChange = jest.fn();
  networkMonitor.subscribe(onChange);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  ['wifi', nextType].forEach((type) => listener({ isConnected: true, type }));
  expect(onChange.mock.calls.flat()).toEqual(expected);
});
