import fc from 'fast-check';
import { afterAll, vi } from 'vitest';

// A fixed seed keeps property tests repeatable; set SEED to explore other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 1042) });

afterAll(() => void vi.unstubAllEnvs());
