DROP INDEX "jobs_by_date";--> statement-breakpoint
DROP INDEX "jobs_by_customer";--> statement-breakpoint
DROP INDEX "estimates_by_age";--> statement-breakpoint
DROP INDEX "estimates_by_customer";--> statement-breakpoint
CREATE INDEX "jobs_by_date" ON "jobs" USING btree ("company_id","date","number","customer_id","id");--> statement-breakpoint
CREATE INDEX "jobs_by_customer" ON "jobs" USING btree ("customer_id","company_id","date","number","id");--> statement-breakpoint
CREATE INDEX "estimates_by_age" ON "estimates" USING btree ("company_id","created_at","id","customer_id");--> statement-breakpoint
CREATE INDEX "estimates_by_customer" ON "estimates" USING btree ("customer_id","company_id","created_at","id");