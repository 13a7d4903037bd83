import type { Answers, Bookings, DamagedJob, Hours, Period } from '../../domain/reports/report';

type ByDay<Figures> = (Figures & { date: string })[];

export interface ReportStore {
  /** Accepted estimates, by the day of the answer in `timeZone`. */
  bookings(companyId: string, period: Period, timeZone: string): Promise<ByDay<Bookings>>;
  /** Answered estimates, by who wrote them. */
  answers(
    companyId: string,
    period: Period,
    timeZone: string,
  ): Promise<(Answers & { id: string })[]>;
  /** Delivered jobs whose hours the crew confirmed, by move date. */
  hours(companyId: string, period: Period): Promise<ByDay<Hours>>;
  /** Pickups and separate deliveries of jobs that were not cancelled, by truck. */
  trips(
    companyId: string,
    period: Period,
  ): Promise<{ id: string; trips: number; daysOut: number; cuFt: number }[]>;
  deliveries(companyId: string, period: Period): Promise<{ delivered: number; damaged: number }>;
  /** The latest move first. */
  damagedJobs(companyId: string, period: Period, limit: number): Promise<DamagedJob[]>;
}
