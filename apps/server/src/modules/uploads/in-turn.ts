/** A decoded picture takes tens of megabytes, so a burst of uploads waits as compressed bytes. */
const mostAtOnce = 2;

let running = 0;
const waiting: (() => void)[] = [];

export async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (running < mostAtOnce) running++;
  else await new Promise<void>((start) => waiting.push(start));
  try {
    return await work();
  } finally {
    const next = waiting.shift();
    if (next) next();
    else running--;
  }
}
