/** Calls `sendRequest` `requestCount` times in sequence and returns the response statuses. */
export async function repeatRequest(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}
