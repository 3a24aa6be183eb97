import { DAY_MS } from '../constants/time';
import { toDateString } from './dates';

/** A longer gap between two records starts a new episode. */
const MAX_EPISODE_GAP_MS = 3 * DAY_MS;

/** Daily temperatures for daycare leave no gap, so an episode also ends after this long. */
const MAX_EPISODE_LENGTH_MS = 30 * DAY_MS;

export function isMedicineDoseOf(childId, event) {
  return event.type === 'medicine' && event.childId === childId;
}

/** Returns `{ id, at, entry }` and `{ id, at, medicineDose }` items, oldest first. */
export function listIllnessItems(illnessEntries, medicineDoses = []) {
  return [
    ...illnessEntries.map((entry) => ({ id: entry.id, at: entry.at, entry })),
    ...medicineDoses.map((dose) => ({ id: dose.id, at: dose.startAt, medicineDose: dose })),
  ].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
}

/** Splits `items`, which have `at` and are oldest first, into episodes: arrays of items. */
export function groupIntoEpisodes(items) {
  const episodes = [];
  for (const item of items) {
    const episode = episodes.at(-1);
    const isContinued =
      episode &&
      item.at - episode.at(-1).at <= MAX_EPISODE_GAP_MS &&
      item.at - episode[0].at <= MAX_EPISODE_LENGTH_MS;
    if (isContinued) {
      episode.push(item);
    } else {
      episodes.push([item]);
    }
  }
  return episodes;
}

export function getEpisodeDates(episode) {
  return { firstDate: toDateString(episode[0].at), lastDate: toDateString(episode.at(-1).at) };
}

/** Returns `{ at, tempC }` for each item that has a temperature. */
export function listTemperatures(items) {
  return items.flatMap(({ at, entry }) => (entry?.tempC ? [{ at, tempC: entry.tempC }] : []));
}

/** Returns `{ maxTempC, symptoms }`. `maxTempC` is null when no item has a temperature. */
export function summarizeIllness(items) {
  const values = listTemperatures(items).map(({ tempC }) => tempC);
  return {
    maxTempC: values.length > 0 ? Math.max(...values) : null,
    symptoms: [...new Set(items.flatMap(({ entry }) => entry?.symptoms ?? []))],
  };
}
