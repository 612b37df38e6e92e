/** A response as "201" or "409 idTaken", so that one comparison checks both parts. */
export async function getOutcome(response) {
  const {status, body} = await response;
  return [status, body.error?.code].filter(Boolean).join(' ');
}

/** Sends count requests at once and counts each outcome. */
export async function countOutcomes(count: number, sendRequest) {
  const outcomes = await Promise.all(
    Array.from({length: count}, (_, index) => getOutcome(sendRequest(index))),
  );
  const counts = {};
  for (const outcome of outcomes) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
