CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (octet_length(fields::text)) STORED NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "consumer_totals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (octet_length(fields::text)) STORED NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"business_id" uuid GENERATED ALWAYS AS ((fields ->> 'businessId')::uuid) STORED NOT NULL,
	"period" text GENERATED ALWAYS AS (fields ->> 'period') STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"base" text NOT NULL,
	"date" date NOT NULL,
	"rate" numeric(10, 4) NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "exchange_rates_base_date_pk" PRIMARY KEY("base","date")
);
--> statement-breakpoint
CREATE TABLE "export_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (octet_length(fields::text)) STORED NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"business_id" uuid GENERATED ALWAYS AS ((fields ->> 'businessId')::uuid) STORED NOT NULL,
	"period" text GENERATED ALWAYS AS (fields ->> 'period') STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "media_chunks" (
	"media_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "media_chunks_media_id_chunk_index_pk" PRIMARY KEY("media_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "quota_claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"receipt_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"period" text NOT NULL,
	"files_hash" text,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (octet_length(fields::text)) STORED NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"business_id" uuid GENERATED ALWAYS AS ((fields ->> 'businessId')::uuid) STORED NOT NULL,
	"period" text GENERATED ALWAYS AS (fields ->> 'period') STORED NOT NULL,
	"ncf" text GENERATED ALWAYS AS (fields ->> 'ncf') STORED,
	"document_key" text GENERATED ALWAYS AS (upper(regexp_replace(fields ->> 'documentNumber', '[^A-Za-z0-9]', '', 'g'))) STORED
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store_id" text NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" text NOT NULL,
	"has_access" boolean NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"next_check_at" timestamp with time zone,
	CONSTRAINT "subscriptions_store_id_subscription_id_pk" PRIMARY KEY("store_id","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "voided_ncfs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (octet_length(fields::text)) STORED NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"business_id" uuid GENERATED ALWAYS AS ((fields ->> 'businessId')::uuid) STORED NOT NULL,
	"period" text GENERATED ALWAYS AS (fields ->> 'period') STORED NOT NULL
);
--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consumer_totals" ADD CONSTRAINT "consumer_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consumer_totals" ADD CONSTRAINT "consumer_totals_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_jobs" ADD CONSTRAINT "export_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_jobs" ADD CONSTRAINT "export_jobs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_chunks" ADD CONSTRAINT "media_chunks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quota_claims" ADD CONSTRAINT "quota_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voided_ncfs" ADD CONSTRAINT "voided_ncfs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voided_ncfs" ADD CONSTRAINT "voided_ncfs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "businesses_user_id_revision_index" ON "businesses" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "consumer_totals_user_id_revision_index" ON "consumer_totals" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "consumer_totals_business_id_period_id_index" ON "consumer_totals" USING btree ("business_id","period","id");--> statement-breakpoint
CREATE INDEX "export_jobs_user_id_revision_index" ON "export_jobs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "export_jobs_business_id_period_id_index" ON "export_jobs" USING btree ("business_id","period","id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_expires_at_index" ON "idempotency_keys" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "quota_claims_user_id_period_index" ON "quota_claims" USING btree ("user_id","period");--> statement-breakpoint
CREATE INDEX "quota_claims_user_id_receipt_id_index" ON "quota_claims" USING btree ("user_id","receipt_id");--> statement-breakpoint
CREATE INDEX "quota_claims_expires_at_index" ON "quota_claims" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "receipts_user_id_revision_index" ON "receipts" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "receipts_business_id_period_id_index" ON "receipts" USING btree ("business_id","period","id");--> statement-breakpoint
CREATE INDEX "receipts_business_id_ncf_index" ON "receipts" USING btree ("business_id","ncf") WHERE "receipts"."ncf" is not null;--> statement-breakpoint
CREATE INDEX "receipts_business_id_document_key_index" ON "receipts" USING btree ("business_id","document_key") WHERE "receipts"."document_key" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "voided_ncfs_user_id_revision_index" ON "voided_ncfs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "voided_ncfs_business_id_period_id_index" ON "voided_ncfs" USING btree ("business_id","period","id");