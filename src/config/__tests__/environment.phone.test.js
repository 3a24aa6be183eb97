import { readFileSync } from 'node:fs';
import { readEnvironment } from '../environment';

const VARIABLE_NAMES = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);

beforeEach(() =>
  VARIABLE_NAMES.forEach((name) => Object.assign(process.env, { [name]: `${name}-value` })),
);

test('the variables of .env.example are sufficient', () => {
  expect(readEnvironment().firebase.projectId).toBe('EXPO_PUBLIC_FIREBASE_PROJECT_ID-value');
});

test.each(VARIABLE_NAMES)('a missing %s is named', (name) => {
  Object.assign(process.env, { [name]: '' });
  expect(readEnvironment).toThrow(`Missing configuration: set ${name}.`);
});
