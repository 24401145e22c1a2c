CREATE TABLE "codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"phone_token" text NOT NULL,
	"address_token" text NOT NULL,
	"code_token" text NOT NULL,
	"tries" integer NOT NULL,
	"spent" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"key_token" text,
	"name" "bytea" NOT NULL,
	"known" boolean NOT NULL,
	"signed_in_at" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_userId_keyToken_unique" UNIQUE("user_id","key_token")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"delivered" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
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
CREATE TABLE "case_event_heads" (
	"case_id" uuid PRIMARY KEY NOT NULL,
	"proof" text NOT NULL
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
CREATE TABLE "invitation_counts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"count" integer NOT NULL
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
	"invited_at" timestamp (3) with time zone,
	"card_ref" uuid,
	"selfie_ref" uuid,
	CONSTRAINT "parties_once_per_case" UNIQUE("case_id","id_token")
);
--> statement-breakpoint
CREATE TABLE "book_entries" (
	"office_id" uuid NOT NULL,
	"book" text NOT NULL,
	"year" integer NOT NULL,
	"sequence" integer NOT NULL,
	"case_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"details" "bytea" NOT NULL,
	CONSTRAINT "book_entries_office_id_book_year_sequence_pk" PRIMARY KEY("office_id","book","year","sequence")
);
--> statement-breakpoint
CREATE TABLE "deadlines" (
	"case_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"complex" boolean DEFAULT false NOT NULL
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
	"layout" jsonb NOT NULL,
	"check_token" text,
	"arrangement" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_check_token_unique" UNIQUE("check_token"),
	CONSTRAINT "documents_caseId_version_unique" UNIQUE("case_id","version")
);
--> statement-breakpoint
CREATE TABLE "holiday_years" (
	"office_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"holidays" jsonb NOT NULL,
	CONSTRAINT "holiday_years_office_id_year_pk" PRIMARY KEY("office_id","year")
);
--> statement-breakpoint
CREATE TABLE "card_scans" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"front_ref" uuid NOT NULL,
	"back_ref" uuid NOT NULL,
	"card" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"version" integer NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "counter_codes" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"code_token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "counter_codes_code_unique" UNIQUE("code_token")
);
--> statement-breakpoint
CREATE TABLE "identity_checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"unknown_device_id" uuid,
	"claim_token" text,
	"notary_id" uuid,
	"selfie_ref" uuid,
	"result" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "identity_photos" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_ref" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "identity_photos_user_id_kind_pk" PRIMARY KEY("user_id","kind"),
	CONSTRAINT "identity_photos_file_unique" UNIQUE("file_ref")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"office_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"case_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"document_sha256" text NOT NULL,
	"registry_number" text NOT NULL,
	"chain_hash" text NOT NULL,
	"sealed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_office_id_position_pk" PRIMARY KEY("office_id","position"),
	CONSTRAINT "ledger_entries_case_unique" UNIQUE("case_id"),
	CONSTRAINT "ledger_entries_document_unique" UNIQUE("document_id")
);
--> statement-breakpoint
CREATE TABLE "ledger_subtrees" (
	"office_id" uuid NOT NULL,
	"start" integer NOT NULL,
	"end" integer NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "ledger_subtrees_office_id_start_end_pk" PRIMARY KEY("office_id","start","end")
);
--> statement-breakpoint
CREATE TABLE "ledgers" (
	"office_id" uuid PRIMARY KEY NOT NULL,
	"size" integer NOT NULL,
	"root_hash" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"signature" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lost_cases" (
	"case_id" uuid PRIMARY KEY NOT NULL,
	"proof" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"case_id" uuid PRIMARY KEY NOT NULL,
	"erased_at" timestamp (3) with time zone NOT NULL,
	"proof" text NOT NULL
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
CREATE TABLE "paper_views" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	"viewer_role" text NOT NULL,
	"office_id" uuid NOT NULL,
	"case_id" uuid,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"span" integer NOT NULL,
	CONSTRAINT "paper_views_once_per_span" UNIQUE NULLS NOT DISTINCT("user_id","viewer_id","case_id","kind","span")
);
--> statement-breakpoint
CREATE TABLE "call_counts" (
	"key_token" text PRIMARY KEY NOT NULL,
	"calls" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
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
CREATE TABLE "installation" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"journal_length" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journal_outbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"turn" bigserial NOT NULL,
	"is_next" boolean DEFAULT false NOT NULL,
	"entry" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loose_blobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"delete_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"receipt_token" text NOT NULL,
	"announced" boolean DEFAULT false NOT NULL,
	"retained_until" date,
	"last_manager" boolean DEFAULT false NOT NULL,
	"shared_deeds" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_receipt_unique" UNIQUE("receipt_token")
);
--> statement-breakpoint
CREATE TABLE "page_readings" (
	"file_ref" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"state" text NOT NULL,
	"reading" "bytea"
);
--> statement-breakpoint
CREATE TABLE "blocked_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"office_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"issued_on" date NOT NULL,
	"ends_on" date,
	"terms" text[] NOT NULL,
	"details" "bytea" NOT NULL,
	"release" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "risk_checks" (
	"case_id" uuid PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"searched" "bytea" NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "risk_warnings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"office_id" uuid NOT NULL,
	"rule" text NOT NULL,
	"identity" text NOT NULL,
	"severity" text NOT NULL,
	"details" "bytea" NOT NULL,
	"justification" "bytea",
	"standing" boolean NOT NULL,
	"raised_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "risk_warnings_caseId_identity_unique" UNIQUE("case_id","identity")
);
--> statement-breakpoint
CREATE TABLE "case_index" (
	"case_id" uuid PRIMARY KEY NOT NULL,
	"terms" text[] NOT NULL,
	"subject" "bytea" NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "case_marks" (
	"token" text NOT NULL,
	"case_id" uuid NOT NULL,
	CONSTRAINT "case_marks_token_case_id_pk" PRIMARY KEY("token","case_id")
);
--> statement-breakpoint
CREATE TABLE "authorities" (
	"generation" integer PRIMARY KEY NOT NULL,
	"credential" "bytea" NOT NULL,
	"timestamp_credential" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"serial" text PRIMARY KEY NOT NULL,
	"generation" integer NOT NULL,
	"owner_id" uuid NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "office_seals" (
	"office_id" uuid PRIMARY KEY NOT NULL,
	"cert_serial" text NOT NULL,
	"credential" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sealing_leases" (
	"office_id" uuid PRIMARY KEY NOT NULL,
	"token" integer NOT NULL,
	"held_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "seals" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"office_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"sequence" integer NOT NULL,
	"cert_serial" text NOT NULL,
	"sealed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "seals_case_unique" UNIQUE("case_id"),
	CONSTRAINT "seals_number_unique" UNIQUE("office_id","year","sequence")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"document_id" uuid NOT NULL,
	"signer_id" uuid NOT NULL,
	"role" text NOT NULL,
	"position" integer NOT NULL,
	"slot" text NOT NULL,
	"status" text NOT NULL,
	"details" "bytea" NOT NULL,
	"witnessed_at" timestamp (3) with time zone,
	"cert_serial" text,
	"signed_at" timestamp (3) with time zone,
	"file_ref" uuid,
	"revision" integer,
	CONSTRAINT "signatures_documentId_signerId_unique" UNIQUE("document_id","signer_id"),
	CONSTRAINT "signatures_documentId_revision_unique" UNIQUE("document_id","revision")
);
--> statement-breakpoint
CREATE TABLE "signers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"cert_serial" text NOT NULL,
	"credential" "bytea" NOT NULL,
	"pin_tries" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"checking_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "witnessings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"document_id" uuid NOT NULL,
	"notary_id" uuid NOT NULL,
	"present_signer_ids" uuid[] NOT NULL,
	"originals_compared" boolean NOT NULL,
	"no_conflict" boolean NOT NULL,
	"photo_ref" uuid,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"office_id" uuid NOT NULL,
	"status" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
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
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extracted_fields" ADD CONSTRAINT "extracted_fields_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extracted_fields" ADD CONSTRAINT "extracted_fields_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_counts" ADD CONSTRAINT "invitation_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pages" ADD CONSTRAINT "pages_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parties" ADD CONSTRAINT "parties_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_entries" ADD CONSTRAINT "book_entries_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadlines" ADD CONSTRAINT "deadlines_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holiday_years" ADD CONSTRAINT "holiday_years_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_scans" ADD CONSTRAINT "card_scans_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_scans" ADD CONSTRAINT "card_scans_front_ref_files_id_fk" FOREIGN KEY ("front_ref") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_scans" ADD CONSTRAINT "card_scans_back_ref_files_id_fk" FOREIGN KEY ("back_ref") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counter_codes" ADD CONSTRAINT "counter_codes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_checks" ADD CONSTRAINT "identity_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_photos" ADD CONSTRAINT "identity_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_photos" ADD CONSTRAINT "identity_photos_file_ref_files_id_fk" FOREIGN KEY ("file_ref") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paper_views" ADD CONSTRAINT "paper_views_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_readings" ADD CONSTRAINT "page_readings_file_ref_files_id_fk" FOREIGN KEY ("file_ref") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_readings" ADD CONSTRAINT "page_readings_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_entries" ADD CONSTRAINT "blocked_entries_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_checks" ADD CONSTRAINT "risk_checks_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_warnings" ADD CONSTRAINT "risk_warnings_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_index" ADD CONSTRAINT "case_index_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_marks" ADD CONSTRAINT "case_marks_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_generation_authorities_generation_fk" FOREIGN KEY ("generation") REFERENCES "public"."authorities"("generation") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_seals" ADD CONSTRAINT "office_seals_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_seals" ADD CONSTRAINT "office_seals_cert_serial_certificates_serial_fk" FOREIGN KEY ("cert_serial") REFERENCES "public"."certificates"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sealing_leases" ADD CONSTRAINT "sealing_leases_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seals" ADD CONSTRAINT "seals_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signers" ADD CONSTRAINT "signers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signers" ADD CONSTRAINT "signers_cert_serial_certificates_serial_fk" FOREIGN KEY ("cert_serial") REFERENCES "public"."certificates"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "witnessings" ADD CONSTRAINT "witnessings_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_file_ref_files_id_fk" FOREIGN KEY ("file_ref") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "codes_phone_token_created_at_index" ON "codes" USING btree ("phone_token","created_at");--> statement-breakpoint
CREATE INDEX "codes_address_token_created_at_index" ON "codes" USING btree ("address_token","created_at");--> statement-breakpoint
CREATE INDEX "sessions_device_id_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_office_id_index" ON "users" USING btree ("office_id");--> statement-breakpoint
CREATE INDEX "alerts_user_id_created_at_id_index" ON "alerts" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alerts_unread" ON "alerts" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "alerts_case_id_index" ON "alerts" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "cases_office_id_created_at_id_index" ON "cases" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "cases_office_id_submitted_at_id_index" ON "cases" USING btree ("office_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "cases_office_id_status_submitted_at_id_index" ON "cases" USING btree ("office_id","status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "cases_office_id_type_submitted_at_id_index" ON "cases" USING btree ("office_id","type","submitted_at","id");--> statement-breakpoint
CREATE INDEX "cases_open_index" ON "cases" USING btree ("office_id","submitted_at","id") WHERE "cases"."status" in ('submitted', 'in_review', 'returned', 'awaiting_signatures');--> statement-breakpoint
CREATE INDEX "cases_office_id_notarized_at_id_index" ON "cases" USING btree ("office_id","notarized_at","id");--> statement-breakpoint
CREATE INDEX "cases_office_id_type_notarized_at_id_index" ON "cases" USING btree ("office_id","type","notarized_at","id");--> statement-breakpoint
CREATE INDEX "cases_registry_sequence_index" ON "cases" USING btree ("office_id",right("registry_number", 6));--> statement-breakpoint
CREATE INDEX "cases_book_sequence_index" ON "cases" USING btree ("office_id",ltrim(split_part("book_number", '/', 1), '0'));--> statement-breakpoint
CREATE INDEX "cases_corrects_case_id_index" ON "cases" USING btree ("corrects_case_id");--> statement-breakpoint
CREATE INDEX "extracted_fields_page_id_index" ON "extracted_fields" USING btree ("page_id");--> statement-breakpoint
CREATE INDEX "pages_case_id_index" ON "pages" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "parties_id_token_index" ON "parties" USING btree ("id_token");--> statement-breakpoint
CREATE INDEX "parties_user_id_index" ON "parties" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "book_entries_case_id_index" ON "book_entries" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "consents_user_id_index" ON "consents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "consents_device_id_index" ON "consents" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "identity_checks_user_id_created_at_index" ON "identity_checks" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "identity_checks_expires_at_index" ON "identity_checks" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "identity_checks_claim_token_index" ON "identity_checks" USING btree ("claim_token");--> statement-breakpoint
CREATE INDEX "paper_views_user_id_at_id_index" ON "paper_views" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "idempotency_records_created_at_index" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "loose_blobs_delete_at_index" ON "loose_blobs" USING btree ("delete_at");--> statement-breakpoint
CREATE INDEX "deletion_requests_user_id_created_at_index" ON "deletion_requests" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_one_open" ON "deletion_requests" USING btree ("user_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "page_readings_case_id_index" ON "page_readings" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "blocked_entries_office_id_created_at_id_index" ON "blocked_entries" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "blocked_entries_terms_index" ON "blocked_entries" USING gin ("terms") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "risk_warnings_office_id_raised_at_index" ON "risk_warnings" USING btree ("office_id","raised_at");--> statement-breakpoint
CREATE INDEX "case_index_terms_index" ON "case_index" USING gin ("terms") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "case_marks_case_id_index" ON "case_marks" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "certificates_owner_id_index" ON "certificates" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "certificates_revoked_at_index" ON "certificates" USING btree ("revoked_at");--> statement-breakpoint
CREATE INDEX "signatures_signer_id_index" ON "signatures" USING btree ("signer_id");--> statement-breakpoint
CREATE INDEX "witnessings_document_id_index" ON "witnessings" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "sync_jobs_office_id_created_at_id_index" ON "sync_jobs" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sync_jobs_due_at_index" ON "sync_jobs" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "uploads_created_at_index" ON "uploads" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "uploads_user_id_index" ON "uploads" USING btree ("user_id");