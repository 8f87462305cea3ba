/** Runs each job after all earlier ones have settled, and returns that job's own result. */
export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job, job);
    lastJob = result;
    return result;
  };
}
