ALTER TABLE "jobs" ADD COLUMN "corrected_origin" text;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "corrected_dest" text;