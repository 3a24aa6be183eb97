// A subject names what a point entry or a thank-you was for, and outlasts that record's deletion.
// Its form is `<kind>:<key>`: `care:<type>`, `chore:<choreTypeId>`, `reward:<rewardId>` or
// `handover:<childId>`.

export function createSubject(kind, key) {
  return `${kind}:${key}`;
}

export function parseSubject(subject) {
  const [kind, ...keyParts] = subject.split(':');
  return { kind, key: keyParts.join(':') };
}

/** `log` is a care event or a chore log. */
export function getLogSubject(log) {
  return log.choreTypeId
    ? createSubject('chore', log.choreTypeId)
    : createSubject('care', log.type);
}
