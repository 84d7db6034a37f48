/** Runs of `job` never overlap, and a failed one does not hold up the next. */
export function inTurn(job: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  return () => (last = last.then(job, job));
}
