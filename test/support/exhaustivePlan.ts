import { toMinutes } from '../../domain/calendar';
import { STEP_MINUTES, WORKING_DAY } from '../../domain/schedule/workingDay';

const steps = (minutes) => minutes / STEP_MINUTES;

/** The times that a job could take, each as one bit a half hour. */
function timesOf({ hours, windowStart }) {
  const length = steps(hours * 60);
  const starts = windowStart
    ? [steps(toMinutes(windowStart) - WORKING_DAY.start)]
    : Array.from({ length: steps(WORKING_DAY.end - WORKING_DAY.start) - length + 1 }, (_, n) => n);
  return starts.map((start) => ((1 << length) - 1) << start);
}

const choices = (from, count) =>
  count === 0
    ? [[]]
    : from.flatMap((first, n) =>
        choices(from.slice(n + 1), count - 1).map((rest) => [first, ...rest]),
      );

/** The most jobs of an `unplannedDay` that fit, found by trying every time, truck and crew. */
export function mostThatFit({ jobs, capacities, signers }) {
  const queue = jobs
    .map((job) => ({ ...job, times: timesOf(job) }))
    .sort((a, b) => a.times.length - b.times.length);
  const trucks = capacities.map((kind) => ({ kind, busy: 0 }));
  const people = signers.map((kind) => ({ kind, busy: 0 }));
  const seen = new Set();
  let most = 0;

  function search(next, placed) {
    most = Math.max(most, placed);
    if (placed + queue.length - next <= most) return;
    // Alike trucks and people are interchangeable, so each such state is searched once.
    const state = [
      next,
      placed,
      [...trucks, ...people].map(({ kind, busy }) => `${kind}:${busy}`).sort(),
    ].join();
    if (seen.has(state)) return;
    seen.add(state);

    const job = queue[next];
    for (const time of job.times) {
      const free = ({ busy }) => (busy & time) === 0;
      for (const truck of trucks.filter((each) => free(each) && each.kind >= job.totalCuFt)) {
        for (const crew of choices(people.filter(free), job.crewSize)) {
          if (!crew.some((person) => person.kind)) continue;
          for (const each of [truck, ...crew]) each.busy ^= time;
          search(next + 1, placed + 1);
          for (const each of [truck, ...crew]) each.busy ^= time;
        }
      }
    }
    search(next + 1, placed);
  }

  search(0, 0);
  return most;
}
