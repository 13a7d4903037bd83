import { problem, problemInEnglish, type Problem } from '../../domain/problems';
import { Refusal } from '../errors';

/** What keeps a whole file from being imported. A preview shows it; an import is refused with it. */
export class Obstacle extends Refusal {
  readonly problem: Problem;

  constructor(code: Problem['code'], values: Problem['values'] = {}) {
    super(
      code === 'importTooManyRows' ? 'too_large' : 'invalid_file',
      problemInEnglish(problem(code, values)),
    );
    this.problem = { code, values };
  }
}
