import { listMissingEntries } from '../../functions/src/domain/ledger';
import { getUtcOffsetMinutes } from '../../src/utils/dates';

/** `values` needs `loggerId` and `at`. The default is 20 minutes of laundry by the logger. */
export function buildChoreLog(values) {
  return {
    choreTypeId: 'laundry',
    assigneeId: values.loggerId,
    utcOffsetMinutes: getUtcOffsetMinutes(values.at),
    minutes: 20,
    ...values,
  };
}

/** `values` needs `fromId`, `toId` and `at`. */
export function buildThankYou(values) {
  return { note: '', refId: null, subject: null, ...values };
}

/** `values` needs `createdBy`. */
export function buildReward(values) {
  return { id: 'cake', title: 'Cake', cost: 50, ...values };
}

export function buildBalance(userId, points) {
  return { id: userId, userId, points };
}

/** Returns the entries that the server writes for a new `log`, which needs an `id`. */
export function buildPointEntries(collection, log) {
  return listMissingEntries({ collection, log, entries: [], now: 0 });
}
