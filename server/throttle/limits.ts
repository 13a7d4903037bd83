const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** `points` tries in `duration` seconds, counted apart for each value of `by`. */
export interface Limit {
  by: readonly ('email' | 'network' | 'companyId')[];
  points: number;
  duration: number;
}

/**
 * Each list runs from narrow to wide, and a try that one limit stops is not counted by the next. So
 * one person cannot use up an office's share, nor one network another person's.
 */
export const LIMITS_ON = {
  passwordGuess: [
    { by: ['email', 'network'], points: 10, duration: 15 * MINUTE },
    { by: ['network'], points: 1_000, duration: 15 * MINUTE },
    { by: ['email'], points: 50, duration: HOUR },
  ],
  codeGuess: [
    { by: ['email', 'network'], points: 20, duration: 12 * HOUR },
    { by: ['network'], points: 1_000, duration: HOUR },
    { by: ['email'], points: 50, duration: DAY },
  ],
  codeRequest: [
    { by: ['email', 'network'], points: 5, duration: HOUR },
    { by: ['network'], points: 500, duration: HOUR },
    { by: ['email'], points: 15, duration: HOUR },
  ],
  invitation: [
    { by: ['companyId', 'email'], points: 5, duration: HOUR },
    { by: ['companyId'], points: 200, duration: HOUR },
  ],
  companyMail: [
    { by: ['companyId', 'email'], points: 30, duration: HOUR },
    { by: ['companyId'], points: 1_000, duration: HOUR },
  ],
} as const satisfies Record<string, readonly Limit[]>;
