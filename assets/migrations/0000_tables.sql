CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"known" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_id" uuid NOT NULL,
	"role" text NOT NULL,
	"office_id" uuid,
	"unit" text,
	"ekyc_status" text NOT NULL,
	"checked_at" timestamp (3) with time zone,
	"phone_token" text,
	"id_token" text,
	"personal" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone_token"),
	CONSTRAINT "users_id_number_unique" UNIQUE("id_token")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"case_id" uuid NOT NULL,
	"status" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "case_events" (
	"case_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"details" "bytea" NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "case_events_case_id_sequence_pk" PRIMARY KEY("case_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"office_id" uuid NOT NULL,
	"type" text NOT NULL,
	"transaction" text,
	"status" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"assigned_clerk" uuid,
	"assigned_notary" uuid,
	"corrects_case_id" uuid,
	"notes" "bytea" NOT NULL,
	"registry_number" text,
	"book_number" text,
	"due_on" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"notarized_at" timestamp (3) with time zone,
	CONSTRAINT "cases_registryNumber_unique" UNIQUE("registry_number")
);
--> statement-breakpoint
CREATE TABLE "extracted_fields" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"key" text NOT NULL,
	"value" "bytea" NOT NULL,
	"confidence" real NOT NULL,
	"edited_by" uuid,
	"page_id" uuid,
	"region" jsonb,
	CONSTRAINT "extracted_fields_caseId_key_unique" UNIQUE("case_id","key")
);
--> statement-breakpoint
CREATE TABLE "pages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"file_ref" uuid NOT NULL,
	"sha256" text NOT NULL,
	CONSTRAINT "pages_file_unique" UNIQUE("file_ref")
);
--> statement-breakpoint
CREATE TABLE "parties" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"user_id" uuid,
	"id_token" text NOT NULL,
	"phone_token" text NOT NULL,
	"details" "bytea" NOT NULL,
	"capacity" text,
	"invitation" text NOT NULL,
	"verification" text NOT NULL,
	"verified_at" timestamp (3) with time zone,
	CONSTRAINT "parties_once_per_case" UNIQUE("case_id","id_token")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"state" text NOT NULL,
	"file_ref" uuid NOT NULL,
	"content_sha256" text NOT NULL,
	"content_length" integer NOT NULL,
	"sha256" text NOT NULL,
	"page_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_caseId_version_unique" UNIQUE("case_id","version")
);
--> statement-breakpoint
CREATE TABLE "offices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"unit_code" text NOT NULL,
	"type" text NOT NULL,
	"province_code" text NOT NULL,
	"address" text NOT NULL,
	CONSTRAINT "offices_unit_code_unique" UNIQUE("unit_code")
);
--> statement-breakpoint
CREATE TABLE "data_keys" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"master_id" text NOT NULL,
	"wrapped" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"key" "bytea" NOT NULL,
	"sha256" text NOT NULL,
	"size" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"user_id" uuid NOT NULL,
	"key_token" text NOT NULL,
	"outcome" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_user_id_key_token_pk" PRIMARY KEY("user_id","key_token")
);
--> statement-breakpoint
CREATE TABLE "sync_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"office_id" uuid NOT NULL,
	"status" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sync_jobs_case_unique" UNIQUE("case_id")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"file_ref" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extracted_fields" ADD CONSTRAINT "extracted_fields_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extracted_fields" ADD CONSTRAINT "extracted_fields_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pages" ADD CONSTRAINT "pages_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parties" ADD CONSTRAINT "parties_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_file_ref_files_id_fk" FOREIGN KEY ("file_ref") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_office_id_index" ON "users" USING btree ("office_id");--> statement-breakpoint
CREATE INDEX "alerts_user_id_created_at_id_index" ON "alerts" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "cases_office_id_created_at_id_index" ON "cases" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "cases_office_id_status_created_at_id_index" ON "cases" USING btree ("office_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "cases_office_id_notarized_at_id_index" ON "cases" USING btree ("office_id","notarized_at","id");--> statement-breakpoint
CREATE INDEX "cases_corrects_case_id_index" ON "cases" USING btree ("corrects_case_id");--> statement-breakpoint
CREATE INDEX "pages_case_id_index" ON "pages" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "parties_id_token_index" ON "parties" USING btree ("id_token");--> statement-breakpoint
CREATE INDEX "parties_user_id_index" ON "parties" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "idempotency_records_created_at_index" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sync_jobs_office_id_created_at_id_index" ON "sync_jobs" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sync_jobs_due_at_index" ON "sync_jobs" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "uploads_created_at_index" ON "uploads" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "uploads_user_id_index" ON "uploads" USING btree ("user_id");