CREATE TABLE "exchange_rates" (
	"base" text NOT NULL,
	"date" date NOT NULL,
	"rate" numeric(10, 4) NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "exchange_rates_base_date_pk" PRIMARY KEY("base","date")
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
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");