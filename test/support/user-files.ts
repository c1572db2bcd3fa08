const PAGE_VISITED = 'secret-page.example';

const lineOf = (day, [bundleID, domain, hits]) =>
  JSON.stringify({
    type: 'networkActivity',
    bundleID,
    domain,
    hits,
    context: PAGE_VISITED,
    initiatedType: 'AppInitiated',
    firstTimeStamp: `2027-02-${day - 6}T08:00:00.000+01:00`,
    timeStamp: `2027-02-${day}T09:30:00.000+01:00`,
  });

/** An App Privacy Report of the week up to that day of February, from `[app, domain, hits]`. */
export const reportText = (records, day = 20) =>
  records.map((record) => `${lineOf(day, record)}\n`).join('');

export function fileOf(name, text) {
  const bytes = new TextEncoder().encode(text);
  return { name, size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
}
