CREATE TABLE "disruptions" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"line_ids" text[] NOT NULL,
	"stop_ids" text[] NOT NULL,
	"severity" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"start_at" timestamp with time zone,
	"end_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	"is_push_pending" boolean DEFAULT false NOT NULL,
	"recipient_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "emission_factors" (
	"mode" text PRIMARY KEY NOT NULL,
	"grams_per_km" double precision NOT NULL,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"network_name" jsonb NOT NULL,
	"price_cents" integer NOT NULL,
	"vat_percent" double precision NOT NULL,
	"validity_min" integer NOT NULL,
	"trips" integer NOT NULL,
	"feed_ids" text[] NOT NULL,
	"max_distance_meters" integer,
	"is_on_sale" boolean DEFAULT true NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tariffs" (
	"service" text PRIMARY KEY NOT NULL,
	"base_cents" integer NOT NULL,
	"interval_min" integer NOT NULL,
	"interval_cents" integer NOT NULL,
	"daily_max_cents" integer,
	"per_km_cents" integer NOT NULL,
	"minimum_cents" integer NOT NULL,
	"vat_percent" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "favourites_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" text NOT NULL,
	"label" text NOT NULL,
	"notify" boolean DEFAULT false NOT NULL,
	"line_filters" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"origin" jsonb,
	"destination" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "favourites_user_reference_unique" UNIQUE("user_id","kind","ref_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"operation" text NOT NULL,
	"request_hash" text NOT NULL,
	"resource_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "billing_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"default_payment_method_id" uuid,
	"postpaid_consent_at" timestamp with time zone,
	"last_closed_month" text,
	"decline_count" integer DEFAULT 0 NOT NULL,
	"next_retry_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "card_setups" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"payment_method_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"expiry_month" integer NOT NULL,
	"expiry_year" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"removed_at" timestamp with time zone,
	CONSTRAINT "payment_methods_userId_token_unique" UNIQUE("user_id","token")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"card_token" text NOT NULL,
	"card" jsonb NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"decline_reason" text,
	"created_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	"lease_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payments_amount_positive" CHECK ("payments"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_devices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"access_token_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	"language" text NOT NULL,
	CONSTRAINT "push_devices_access_token_unique" UNIQUE("access_token_id"),
	CONSTRAINT "push_devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"line_id" uuid,
	"session_id" uuid,
	"reason" text,
	"message" text DEFAULT '' NOT NULL,
	"held_cents" integer,
	"answer" text,
	"charged_cents" integer,
	"credited_cents" integer,
	"created_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "car_parks" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"free" integer NOT NULL,
	"capacity" integer NOT NULL,
	"is_park_and_ride" boolean NOT NULL,
	"is_open" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"type" text NOT NULL,
	"road" text NOT NULL,
	"text" jsonb NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"delay_min" integer,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "road_speeds" (
	"way_id" bigint NOT NULL,
	"direction" text NOT NULL,
	"speed_kph" real NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "road_speeds_way_id_direction_pk" PRIMARY KEY("way_id","direction")
);
--> statement-breakpoint
CREATE TABLE "mobility_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"service" text NOT NULL,
	"state" text DEFAULT 'requested' NOT NULL,
	"end_reason" text,
	"is_pending" boolean DEFAULT true NOT NULL,
	"language" text NOT NULL,
	"from" jsonb NOT NULL,
	"to" jsonb,
	"geometry" text,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone,
	"vehicle" jsonb,
	"seat_count" integer NOT NULL,
	"distance_meters" integer,
	"tracking" jsonb,
	"licence_declared_at" timestamp with time zone,
	"payment_method_id" uuid,
	"price_cents" integer NOT NULL,
	"is_estimate" boolean NOT NULL,
	"per_km_cents" integer,
	"cancellation_fee_cents" integer NOT NULL,
	"cancel_requested_at" timestamp with time zone,
	"accepted_fee_cents" integer DEFAULT 0 NOT NULL,
	"partner_amount_cents" integer,
	"amount_cents" integer,
	"line_id" uuid,
	"report_id" uuid,
	"partner_ref" text,
	"partner_leg_id" text,
	"recheck_until" timestamp with time zone,
	"next_sync_at" timestamp with time zone,
	"version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mobility_sessions_partner_ref_unique" UNIQUE("service","partner_ref")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_email" text NOT NULL,
	"action" text NOT NULL,
	"detail" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_member_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"payment_id" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"lease_expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "statement_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "statement_lines_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"source_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"service" text NOT NULL,
	"description" jsonb NOT NULL,
	"note" jsonb,
	"amount_cents" integer NOT NULL,
	"vat_percent" double precision NOT NULL,
	"vat_cents" integer NOT NULL,
	"credited_line_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"settlement" text DEFAULT 'unsettled' NOT NULL,
	"payment_id" text,
	"is_overdue" boolean DEFAULT false NOT NULL,
	CONSTRAINT "statement_lines_sourceId_kind_unique" UNIQUE("source_id","kind"),
	CONSTRAINT "statement_lines_credit_sign" CHECK (("statement_lines"."amount_cents" < 0) = ("statement_lines"."credited_line_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "statements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"total_cents" integer NOT NULL,
	"vat_cents" integer NOT NULL,
	"billed_cents" integer,
	"closed_at" timestamp with time zone,
	"paid_at" timestamp with time zone,
	"email_due_at" timestamp with time zone,
	CONSTRAINT "statements_userId_month_unique" UNIQUE("user_id","month")
);
--> statement-breakpoint
CREATE TABLE "fare_cap_days" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"day_pass_id" uuid NOT NULL,
	"network_name" jsonb NOT NULL,
	"cap_cents" integer NOT NULL,
	"counted_cents" integer DEFAULT 0 NOT NULL,
	"credited_cents" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "fare_cap_days_userId_date_dayPassId_unique" UNIQUE("user_id","date","day_pass_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"product" jsonb NOT NULL,
	"quantity" integer NOT NULL,
	"payment_id" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchases_paymentId_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "revoked_ticket_devices" (
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"seed_version" integer NOT NULL,
	"revoked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "revoked_ticket_devices_userId_seedVersion_unique" UNIQUE("user_id","seed_version")
);
--> statement-breakpoint
CREATE TABLE "ticket_devices" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"device_id" uuid,
	"seed_version" integer NOT NULL,
	"move_month" text,
	"move_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"secret" text NOT NULL,
	"trips_left" integer NOT NULL,
	"activated_at" timestamp with time zone,
	"expires_at" timestamp with time zone,
	"refunded_at" timestamp with time zone,
	CONSTRAINT "tickets_trips_left_not_negative" CHECK ("tickets"."trips_left" >= 0)
);
--> statement-breakpoint
CREATE TABLE "validations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ticket_id" uuid NOT NULL,
	"validated_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"fare_cap_day_id" uuid
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "access_tokens_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "access_tokens_user_device_unique" UNIQUE("user_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"recipient_hash" text NOT NULL,
	"ip_address_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"preferences" jsonb DEFAULT '{"modes":["transit","train","bike","car","taxi","carpool","walk"],"maxWalkMin":15,"optimize":"fastest","stepFree":false}'::jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_access_token_id_access_tokens_id_fk" FOREIGN KEY ("access_token_id") REFERENCES "public"."access_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_line_id_statement_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."statement_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mobility_sessions" ADD CONSTRAINT "mobility_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_member_id_staff_members_id_fk" FOREIGN KEY ("staff_member_id") REFERENCES "public"."staff_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_line_id_statement_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."statement_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_lines" ADD CONSTRAINT "statement_lines_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revoked_ticket_devices" ADD CONSTRAINT "revoked_ticket_devices_user_id_ticket_devices_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."ticket_devices"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_line_id_statement_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."statement_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "validations" ADD CONSTRAINT "validations_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "validations" ADD CONSTRAINT "validations_fare_cap_day_id_fare_cap_days_id_fk" FOREIGN KEY ("fare_cap_day_id") REFERENCES "public"."fare_cap_days"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "disruptions_source_end_index" ON "disruptions" USING btree ("source","end_at");--> statement-breakpoint
CREATE INDEX "favourites_subscriber_index" ON "favourites" USING btree ("ref_id","user_id") WHERE "favourites"."notify";--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "billing_accounts_next_retry_at_index" ON "billing_accounts" USING btree ("next_retry_at") WHERE "billing_accounts"."next_retry_at" is not null;--> statement-breakpoint
CREATE INDEX "card_setups_user_id_index" ON "card_setups" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payment_methods_removed_at_index" ON "payment_methods" USING btree ("removed_at") WHERE "payment_methods"."removed_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_user_id_state_created_at_index" ON "payments" USING btree ("user_id","state","created_at");--> statement-breakpoint
CREATE INDEX "payments_lease_expires_at_index" ON "payments" USING btree ("lease_expires_at") WHERE "payments"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "push_devices_user_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_line_index" ON "reports" USING btree ("line_id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("state","sequence");--> statement-breakpoint
CREATE INDEX "reports_user_index" ON "reports" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "incidents_end_index" ON "incidents" USING btree ("end_at");--> statement-breakpoint
CREATE UNIQUE INDEX "mobility_sessions_one_bike_index" ON "mobility_sessions" USING btree ("user_id") WHERE "mobility_sessions"."service" = 'bike' and "mobility_sessions"."state" in ('requested', 'confirmed', 'in_progress');--> statement-breakpoint
CREATE INDEX "mobility_sessions_partner_leg_index" ON "mobility_sessions" USING btree ("service","partner_leg_id");--> statement-breakpoint
CREATE INDEX "mobility_sessions_user_index" ON "mobility_sessions" USING btree ("user_id","amount_cents");--> statement-breakpoint
CREATE INDEX "mobility_sessions_next_sync_index" ON "mobility_sessions" USING btree ("service","next_sync_at") WHERE "mobility_sessions"."next_sync_at" is not null;--> statement-breakpoint
CREATE INDEX "staff_sessions_staff_member_index" ON "staff_sessions" USING btree ("staff_member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_line_id_index" ON "refunds" USING btree ("line_id") WHERE "refunds"."state" <> 'retried';--> statement-breakpoint
CREATE INDEX "refunds_state_lease_expires_at_index" ON "refunds" USING btree ("state","lease_expires_at");--> statement-breakpoint
CREATE INDEX "statement_lines_user_id_sequence_index" ON "statement_lines" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "statement_lines_user_id_month_index" ON "statement_lines" USING btree ("user_id","month");--> statement-breakpoint
CREATE INDEX "statement_lines_outstanding_index" ON "statement_lines" USING btree ("user_id") WHERE "statement_lines"."settlement" <> 'settled';--> statement-breakpoint
CREATE INDEX "statement_lines_credited_line_id_index" ON "statement_lines" USING btree ("credited_line_id") WHERE "statement_lines"."credited_line_id" is not null;--> statement-breakpoint
CREATE INDEX "statements_month_id_index" ON "statements" USING btree ("month","id");--> statement-breakpoint
CREATE INDEX "statements_state_month_id_index" ON "statements" USING btree ("state","month","id") WHERE "statements"."state" <> 'paid';--> statement-breakpoint
CREATE INDEX "statements_email_due_at_index" ON "statements" USING btree ("email_due_at") WHERE "statements"."email_due_at" is not null;--> statement-breakpoint
CREATE INDEX "tickets_purchase_id_index" ON "tickets" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "tickets_user_id_expires_at_index" ON "tickets" USING btree ("user_id","expires_at");--> statement-breakpoint
CREATE INDEX "tickets_user_id_index" ON "tickets" USING btree ("user_id") WHERE "tickets"."trips_left" > 0;--> statement-breakpoint
CREATE INDEX "validations_ticket_id_index" ON "validations" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "validations_fare_cap_day_id_index" ON "validations" USING btree ("fare_cap_day_id");--> statement-breakpoint
CREATE INDEX "access_tokens_expires_at_index" ON "access_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_recipient_index" ON "sign_in_codes" USING btree ("recipient_hash","created_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_ip_address_index" ON "sign_in_codes" USING btree ("ip_address_hash","created_at");