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

/**
 * Returns the JSON text of an export. `sectionsByCollection` holds results of `formatJsonRecords`,
 * so that only one month of a long history is ever in memory as objects.
 */
export function joinArchive(properties, sectionsByCollection) {
  const formatEntry = (name, json) => `${JSON.stringify(name)}: ${json}`;
  const header = { format: 'futaba', formatVersion: EXPORT_FORMAT_VERSION, ...properties };
  const collections = Object.entries(sectionsByCollection).map(([collection, sections]) =>
    formatEntry(collection, `[\n${sections.filter(Boolean).join(',\n')}\n]`),
  );
  const entries = [
    ...Object.entries(header).map(([name, value]) => formatEntry(name, JSON.stringify(value))),
    formatEntry('collections', `{\n${collections.join(',\n')}\n}`),
  ];
  return `{\n${entries.join(',\n')}\n}\n`;
}
