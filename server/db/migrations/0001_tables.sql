CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"grant" jsonb NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone,
	"wrong_tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "session_stamp" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"stamp" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_by_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid,
	"email" text,
	"password_hash" text,
	"name" text NOT NULL,
	"role" text,
	"active" boolean NOT NULL,
	"language" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"topic" text NOT NULL,
	"event" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"default_hourly_rate_cents" bigint NOT NULL,
	"lbs_per_cu_ft" numeric NOT NULL,
	"crew_rates" jsonb NOT NULL,
	"smallest_crew" integer NOT NULL,
	"cu_ft_per_mover" integer NOT NULL,
	"cu_ft_per_mover_hour" integer NOT NULL,
	"travel_hours" numeric NOT NULL,
	"truck_fill_pct" integer NOT NULL,
	"next_job_number" integer NOT NULL,
	"legal_name" text NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL,
	"usdot_number" text NOT NULL,
	"state_number" text NOT NULL,
	"payment_forms" text NOT NULL,
	"terms" text NOT NULL,
	"valuation_statement" text NOT NULL,
	"logo" text
);
--> statement-breakpoint
CREATE TABLE "trucks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"capacity_cu_ft" numeric NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cube_sheets" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"rooms" jsonb NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "export_tickets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"ticket_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"job_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"entry" json NOT NULL,
	CONSTRAINT "entries_job_id_id_pk" PRIMARY KEY("job_id","id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"item_id" text,
	"storage_key" text NOT NULL,
	"content_type" text NOT NULL,
	"bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"taken_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "crew_history" (
	"job_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "crew_history_job_id_user_id_pk" PRIMARY KEY("job_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "inventories" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"listed" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"customer_id" uuid NOT NULL,
	"estimate_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"dest" text NOT NULL,
	"origin_access" text NOT NULL,
	"dest_access" text NOT NULL,
	"move_type" text NOT NULL,
	"notes" text NOT NULL,
	"date" date NOT NULL,
	"window_start" time,
	"window_end" time,
	"truck_id" uuid,
	"crew_ids" uuid[] NOT NULL,
	"lead_id" uuid,
	"delivery_date" date,
	"delivery_window_start" time,
	"delivery_window_end" time,
	"delivery_truck_id" uuid,
	"delivery_crew_ids" uuid[] DEFAULT '{}' NOT NULL,
	"delivery_lead_id" uuid,
	"hours" numeric NOT NULL,
	"crew_size" integer NOT NULL,
	"status" text NOT NULL,
	"closed_at" timestamp with time zone,
	"version" integer NOT NULL,
	"scope_version" integer NOT NULL,
	"reviewed_version" integer NOT NULL,
	"item_count" integer NOT NULL,
	"scanned_count" integer NOT NULL,
	"total_cu_ft" numeric NOT NULL,
	"arrived_at" timestamp with time zone,
	"signed" boolean NOT NULL,
	"picked_up_at" timestamp with time zone,
	"delivery_arrived_at" timestamp with time zone,
	"delivered_at" timestamp with time zone,
	"unloaded_count" integer DEFAULT 0 NOT NULL,
	"missing_count" integer DEFAULT 0 NOT NULL,
	"new_damage_count" integer DEFAULT 0 NOT NULL,
	"actual_hours" numeric,
	"suggested_hours" numeric,
	"pending_uploads" integer NOT NULL,
	"needs_review" boolean NOT NULL,
	"conflicts" jsonb NOT NULL,
	CONSTRAINT "one_job_an_estimate" UNIQUE("estimate_id"),
	CONSTRAINT "jobs_by_number" UNIQUE("company_id","number")
);
--> statement-breakpoint
CREATE TABLE "timeline" (
	"job_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"event" jsonb NOT NULL,
	CONSTRAINT "timeline_job_id_position_pk" PRIMARY KEY("job_id","position")
);
--> statement-breakpoint
CREATE TABLE "mails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid,
	"kind" text NOT NULL,
	"about_id" uuid NOT NULL,
	"to" text NOT NULL,
	"status" text NOT NULL,
	"queued_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "customer_words" (
	"company_id" uuid NOT NULL,
	"word" text collate "C" NOT NULL,
	CONSTRAINT "customer_words_company_id_word_pk" PRIMARY KEY("company_id","word")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text collate "C",
	"notes" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"version" integer NOT NULL,
	"folded_name" text collate "C" NOT NULL,
	"phone_digits" text collate "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "estimates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"origin_address" text NOT NULL,
	"dest_address" text NOT NULL,
	"origin_access" text NOT NULL,
	"dest_access" text NOT NULL,
	"move_date" date NOT NULL,
	"move_type" text NOT NULL,
	"lines" jsonb NOT NULL,
	"hourly_rate_cents" bigint NOT NULL,
	"hours" numeric NOT NULL,
	"crew_size" integer NOT NULL,
	"flat_fees_cents" bigint NOT NULL,
	"fees" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"discount_pct" numeric NOT NULL,
	"lbs_per_cu_ft" numeric NOT NULL,
	"binding" boolean NOT NULL,
	"total_cu_ft" numeric NOT NULL,
	"weight_lbs" numeric NOT NULL,
	"total_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"decline_reason" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	"answered_at" timestamp with time zone,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_counters" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"counter" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"counter" bigint NOT NULL,
	CONSTRAINT "changes_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request" text NOT NULL,
	"record_id" uuid NOT NULL,
	"version" integer,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "receipts_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trucks" ADD CONSTRAINT "trucks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cube_sheets" ADD CONSTRAINT "cube_sheets_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_tickets" ADD CONSTRAINT "export_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_tickets" ADD CONSTRAINT "export_tickets_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_taken_by_users_id_fk" FOREIGN KEY ("taken_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_history" ADD CONSTRAINT "crew_history_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_history" ADD CONSTRAINT "crew_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventories" ADD CONSTRAINT "inventories_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_estimate_id_estimates_id_fk" FOREIGN KEY ("estimate_id") REFERENCES "public"."estimates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_truck_id_trucks_id_fk" FOREIGN KEY ("truck_id") REFERENCES "public"."trucks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_lead_id_users_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_delivery_truck_id_trucks_id_fk" FOREIGN KEY ("delivery_truck_id") REFERENCES "public"."trucks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_delivery_lead_id_users_id_fk" FOREIGN KEY ("delivery_lead_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timeline" ADD CONSTRAINT "timeline_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_words" ADD CONSTRAINT "customer_words_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_counters" ADD CONSTRAINT "change_counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "challenges_by_email" ON "challenges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_company" ON "users" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "audit_by_company" ON "audit_log" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "audit_by_topic" ON "audit_log" USING btree ("company_id","topic","id");--> statement-breakpoint
CREATE INDEX "trucks_by_company" ON "trucks" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "media_by_job" ON "media" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "kept_id_images" ON "media" USING btree ("job_id") WHERE "media"."kind" in ('id_front', 'id_back') and "media"."storage_key" <> '';--> statement-breakpoint
CREATE INDEX "jobs_by_date" ON "jobs" USING btree ("company_id","date","number");--> statement-breakpoint
CREATE INDEX "jobs_by_status" ON "jobs" USING btree ("company_id","status","date","number");--> statement-breakpoint
CREATE INDEX "jobs_under_review" ON "jobs" USING btree ("company_id","date") WHERE "jobs"."needs_review";--> statement-breakpoint
CREATE INDEX "jobs_in_conflict" ON "jobs" USING btree ("company_id","date") WHERE "jobs"."conflicts" <> '[]';--> statement-breakpoint
CREATE INDEX "jobs_by_customer" ON "jobs" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "jobs_by_crew" ON "jobs" USING gin ("crew_ids");--> statement-breakpoint
CREATE INDEX "jobs_by_delivery_date" ON "jobs" USING btree ("company_id","delivery_date");--> statement-breakpoint
CREATE INDEX "jobs_by_delivery_crew" ON "jobs" USING gin ("delivery_crew_ids");--> statement-breakpoint
CREATE INDEX "mails_by_subject" ON "mails" USING btree ("about_id");--> statement-breakpoint
CREATE INDEX "mails_by_status" ON "mails" USING btree ("company_id","status");--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("company_id","folded_name","id");--> statement-breakpoint
CREATE INDEX "customers_by_email" ON "customers" USING btree ("company_id","email");--> statement-breakpoint
CREATE INDEX "customers_name_search" ON "customers" USING gin ("folded_name" gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "customers_phone_search" ON "customers" USING gin ("phone_digits" gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "estimates_by_age" ON "estimates" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "estimates_by_status" ON "estimates" USING btree ("company_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "estimates_unanswered" ON "estimates" USING btree ("company_id","sent_at") WHERE "estimates"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "estimates_by_answer" ON "estimates" USING btree ("company_id","status","answered_at","total_cents","created_by","id");--> statement-breakpoint
CREATE INDEX "estimates_by_customer" ON "estimates" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "time_off_by_end" ON "time_off" USING btree ("company_id","last_day");--> statement-breakpoint
CREATE INDEX "changes_by_counter" ON "changes" USING btree ("company_id","counter");