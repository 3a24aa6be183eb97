import { isNightLog } from '../../functions/src/domain/points';
import { apportionTotal, sumValues } from './apportion';
import { getTeamPower } from './teamPower';
import { listWorkItems, sumMinutesByParent } from './workload';

/** Stands for all former members together. It is no member's uid, so it shows as "former member". */
export const FORMER_MEMBERS_ID = 'former-members';

const MINUTES_PER_HOUR = 60;

/** Returns `{ totalMinutes, shares }`, with one `{ uid, minutes, percent }` for each of `uids`. */
function splitWork(workItems, uids) {
  const minutesByParent = sumMinutesByParent(workItems);
  const minutes = uids.map((uid) => minutesByParent[uid] ?? 0);
  const percents = apportionTotal(100, minutes);
  return {
    totalMinutes: sumValues(minutes),
    shares: uids.map((uid, index) => ({ uid, minutes: minutes[index], percent: percents[index] })),
  };
}

function splitByTask(workItems, uids) {
  const itemsByTask = new Map();
  for (const item of workItems) {
    const id = item.careTask ?? `chore/${item.choreTypeId}`;
    if (!itemsByTask.has(id)) {
      itemsByTask.set(id, []);
    }
    itemsByTask.get(id).push(item);
  }
  return [...itemsByTask]
    .map(([id, items]) => {
      const { careTask, choreTypeId } = items[0];
      return { id, careTask, choreTypeId, ...splitWork(items, uids) };
    })
    .sort((a, b) => b.totalMinutes - a.totalMinutes || (a.id < b.id ? -1 : 1));
}

/** Each amount is rounded on its own, so equal minutes are always worth the same. */
function getWages({ totalMinutes, shares }, hourlyRateJpy) {
  const toYen = (minutes) => Math.round((minutes * hourlyRateJpy) / MINUTES_PER_HOUR);
  return {
    totalYen: toYen(totalMinutes),
    shares: shares.map(({ uid, minutes }) => ({ uid, yen: toYen(minutes) })),
  };
}

/** Returns every figure of Balance for the records of one period. */
export function summarizeBalance({ careEvents, choreLogs, thankYouCount, dayCount, family }) {
  const { memberIds, hourlyRateJpy } = family;
  const workItems = listWorkItems({ careEvents, choreLogs }).map((item) =>
    memberIds.includes(item.uid) ? item : { ...item, uid: FORMER_MEMBERS_ID },
  );
  const hasFormerMember = workItems.some(({ uid }) => uid === FORMER_MEMBERS_ID);
  const uids = hasFormerMember ? [...memberIds, FORMER_MEMBERS_ID] : memberIds;
  const work = splitWork(workItems, uids);
  const minutes = work.shares.map((share) => share.minutes);

  return {
    ...work,
    thankYouCount,
    dayCount,
    isEmpty: work.totalMinutes === 0 && thankYouCount === 0,
    teamPower: getTeamPower({
      memberMinutes: minutes.slice(0, memberIds.length),
      formerMemberMinutes: minutes[memberIds.length],
      thankYouCount,
      dayCount,
    }),
    tasks: splitByTask(workItems, uids),
    night: splitWork(
      workItems.filter(({ record }) => isNightLog(record)),
      uids,
    ),
    wages: getWages(work, hourlyRateJpy),
  };
}
