import { EXPORT_FORMAT_VERSION } from '../../constants/transfer';

const MEMBER_FIELDS = ['id', 'displayName', 'colour', 'createdAt', 'joinedAt'];

/** Returns `records` as one line each, for `joinArchive`. */
export function formatJsonRecords(records) {
  return records.map((record) => JSON.stringify(record)).join(',\n');
}

/** Returns `{ family, members }` without the family code and push tokens, which grant access. */
export function toPublicProfiles({ code: _code, ...family }, members) {
  return {
    family,
    members: members.map((member) =>
      Object.fromEntries(MEMBER_FIELDS.map((name) => [name, member[name]])),
    ),
  };
}

const insertCommas = (items) =>
  items.flatMap((item, index) => (index === 0 ? [item] : [',\n', item]));

/**
 * Returns the JSON text of an export. `sectionsByCollection` holds results of `formatJsonRecords`,
 * so that only one month is ever in memory as objects. A single join copies each section once.
 */
export function joinArchive(properties, sectionsByCollection) {
  const header = { format: 'futaba', formatVersion: EXPORT_FORMAT_VERSION, ...properties };
  const headerLines = Object.entries(header).map(
    ([name, value]) => `"${name}": ${JSON.stringify(value)},\n`,
  );
  const collections = Object.entries(sectionsByCollection).map(([name, sections]) => [
    `"${name}": [\n`,
    ...insertCommas(sections.filter(Boolean)),
    '\n]',
  ]);
  const body = insertCommas(collections).flat();
  return ['{\n', ...headerLines, '"collections": {\n', ...body, '\n}\n}\n'].join('');
}
