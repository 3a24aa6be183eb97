import * as functions from '../../../functions/src/index';
import { closeClients, createClient } from '../../support/emulatorClients';

// `__endpoint` is the description that the Firebase CLI deploys from.
const CALLABLE_NAMES = Object.entries(functions)
  .filter(([, cloudFunction]) => !cloudFunction.__endpoint.eventTrigger)
  .map(([name]) => name);

afterEach(closeClients);

test.each(CALLABLE_NAMES)('%s refuses a signed-out user', async (name) => {
  const client = await createClient(null);
  await expect(client.call(name, {})).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});
