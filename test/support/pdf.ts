import { execFileSync } from 'node:child_process';

export const pdfText = (pdf) =>
  execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' });
