CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"line" text NOT NULL,
	"city" text NOT NULL,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"pinned" boolean DEFAULT true NOT NULL,
	"phone" text NOT NULL,
	"is_default" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"lang" text NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"role" text DEFAULT 'shopper' NOT NULL,
	"phone" text,
	"email" text,
	"name" text DEFAULT '' NOT NULL,
	"country" text NOT NULL,
	"lang" text NOT NULL,
	"seller_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_label" text NOT NULL,
	"note" text,
	"amount_minor" bigint,
	"currency" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"country" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"type" text NOT NULL,
	"duration_min" integer NOT NULL,
	"price_minor" bigint NOT NULL,
	"capacity" integer NOT NULL,
	"hours" jsonb NOT NULL,
	"closed_dates" jsonb NOT NULL,
	"at_home" boolean NOT NULL,
	"photos" text[] NOT NULL,
	"search_text" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "services_positive" CHECK ("services"."price_minor" > 0 and "services"."capacity" > 0 and "services"."duration_min" > 0)
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"service_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"booked" integer NOT NULL,
	"capacity" integer NOT NULL,
	CONSTRAINT "slots_within_capacity" CHECK ("slots"."booked" between 0 and "slots"."capacity")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "listing_changes" (
	"price" bigint NOT NULL,
	"on_sale" boolean NOT NULL,
	"in_stock" boolean NOT NULL,
	"country" text NOT NULL,
	"city" text NOT NULL,
	"category" text NOT NULL,
	"subcategory" text,
	"condition" text NOT NULL,
	"delta" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_counts" (
	"country" text NOT NULL,
	"city" text NOT NULL,
	"shelf" text NOT NULL,
	"condition" text NOT NULL,
	"on_sale" boolean NOT NULL,
	"in_stock" boolean NOT NULL,
	"lowest" bigint NOT NULL,
	"highest" bigint NOT NULL,
	"first_bucket" integer NOT NULL,
	"running" integer[] NOT NULL,
	CONSTRAINT "listing_counts_pk" PRIMARY KEY("country","city","shelf","condition","on_sale","in_stock")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"rating_rank" integer NOT NULL,
	"saving" smallint NOT NULL,
	"price" bigint NOT NULL,
	"on_sale" boolean NOT NULL,
	"in_stock" boolean NOT NULL,
	"country" text NOT NULL,
	"city" text NOT NULL,
	"category" text NOT NULL,
	"subcategory" text,
	"condition" text NOT NULL,
	"title_key" text NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"category" text NOT NULL,
	"subcategory" text,
	"condition" text NOT NULL,
	"price_minor" bigint NOT NULL,
	"sale_price_minor" bigint,
	"effective_price_minor" bigint GENERATED ALWAYS AS (coalesce(sale_price_minor, price_minor)) STORED NOT NULL,
	"stock" integer NOT NULL,
	"photos" text[] NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_hundredths" smallint GENERATED ALWAYS AS (round(rating_sum * 100.0 / greatest(rating_count, 1))) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title_key" text NOT NULL,
	"search_words" text[] NOT NULL,
	CONSTRAINT "products_price_positive" CHECK ("products"."price_minor" > 0),
	CONSTRAINT "products_sale_below_price" CHECK ("products"."sale_price_minor" > 0 AND "products"."sale_price_minor" < "products"."price_minor"),
	CONSTRAINT "products_stock_not_negative" CHECK ("products"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"country" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"venue" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"photos" text[] NOT NULL,
	"search_text" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"cancelled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ticket_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"price_minor" bigint NOT NULL,
	"quantity" integer NOT NULL,
	"sold" integer DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "ticket_types_never_oversold" CHECK ("ticket_types"."sold" between 0 and "ticket_types"."quantity"),
	CONSTRAINT "ticket_types_price_positive" CHECK ("ticket_types"."price_minor" > 0)
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"shopper_id" uuid NOT NULL,
	"ticket_type_id" uuid NOT NULL,
	"code" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "tickets_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shopper_id" uuid NOT NULL,
	"country" text NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	"top_up_minor" bigint,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"product_id" uuid,
	"slot_id" uuid,
	"ticket_type_id" uuid,
	"title_snapshot" text NOT NULL,
	"photo" text,
	"unit_price_minor" bigint NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "order_items_qty_positive" CHECK (qty > 0),
	CONSTRAINT "order_items_one_listing" CHECK (num_nonnulls(product_id, slot_id, ticket_type_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reference" text NOT NULL,
	"checkout_id" uuid NOT NULL,
	"shopper_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"seller_owner_id" uuid NOT NULL,
	"seller_name" text NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"history" jsonb NOT NULL,
	"service_id" uuid,
	"event_id" uuid,
	"address_id" uuid,
	"address" jsonb,
	"note" text,
	"country" text NOT NULL,
	"currency" text NOT NULL,
	"payment_method" text NOT NULL,
	"payment_status" text NOT NULL,
	"subtotal_minor" bigint NOT NULL,
	"delivery_fee_minor" bigint NOT NULL,
	"discount_minor" bigint NOT NULL,
	"rounding_minor" bigint DEFAULT 0 NOT NULL,
	"total_minor" bigint NOT NULL,
	"paid_minor" bigint DEFAULT 0 NOT NULL,
	"refunded_minor" bigint DEFAULT 0 NOT NULL,
	"card_payment_id" uuid,
	"transfer_alias" text,
	"points_used" bigint DEFAULT 0 NOT NULL,
	"points_earned" bigint DEFAULT 0 NOT NULL,
	"points_returned" bigint DEFAULT 0 NOT NULL,
	"points_reversed" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"placed_at" timestamp (3) with time zone,
	"transfer_sent_at" timestamp (3) with time zone,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone NOT NULL,
	"eta" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"cancel_cause" text,
	"cancel_reason" text,
	CONSTRAINT "orders_total_positive" CHECK (total_minor > 0),
	CONSTRAINT "orders_paid_in_full_or_not" CHECK (paid_minor in (0, total_minor)),
	CONSTRAINT "orders_refunds_within_payment" CHECK (refunded_minor between 0 and paid_minor),
	CONSTRAINT "orders_returns_within_points" CHECK (points_returned between 0 and points_used),
	CONSTRAINT "orders_reversals_within_points" CHECK (points_reversed between 0 and points_earned)
);
--> statement-breakpoint
CREATE TABLE "card_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"country" text NOT NULL,
	"provider" text NOT NULL,
	"reference" text NOT NULL,
	"url" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"shares" jsonb NOT NULL,
	"status" text NOT NULL,
	"detail" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"payment_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"status" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"failure" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "card_refunds_positive" CHECK (amount_minor > 0)
);
--> statement-breakpoint
CREATE TABLE "statement_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"country" text NOT NULL,
	"line" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "points_balances" (
	"user_id" uuid NOT NULL,
	"country" text NOT NULL,
	"earned" bigint NOT NULL,
	"spent" bigint NOT NULL,
	"entry_count" integer NOT NULL,
	CONSTRAINT "points_balances_user_id_country_pk" PRIMARY KEY("user_id","country")
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"country" text NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"delta" bigint NOT NULL,
	"balance_after" bigint DEFAULT 0 NOT NULL,
	"effect" text NOT NULL,
	"reason" text NOT NULL,
	"source_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"refund_id" uuid,
	"review_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "points_entries_in_line" UNIQUE("user_id","country","position"),
	CONSTRAINT "points_entries_once" UNIQUE("source_id","effect"),
	CONSTRAINT "points_sign_matches_effect" CHECK ("points_entries"."delta" <> 0 and ("points_entries"."delta" > 0) = ("points_entries"."effect" in ('earn', 'return'))),
	CONSTRAINT "points_spend_within_balance" CHECK ("points_entries"."effect" <> 'spend' or "points_entries"."balance_after" >= 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"country" text NOT NULL,
	"currency" text NOT NULL,
	"cause" text NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"requested_minor" bigint NOT NULL,
	"amount_minor" bigint NOT NULL,
	"status" text NOT NULL,
	"to" text NOT NULL,
	"channel" text,
	"decided_by" uuid,
	"note" text,
	"points_returned" bigint DEFAULT 0 NOT NULL,
	"points_reversed" bigint DEFAULT 0 NOT NULL,
	"failed_attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_amount_positive" CHECK ("refunds"."amount_minor" > 0)
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"order_item_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"product_id" uuid,
	"country" text NOT NULL,
	"rating" smallint NOT NULL,
	"text" text NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "reviews_one_per_item" UNIQUE("order_item_id"),
	CONSTRAINT "reviews_rating_in_range" CHECK ("reviews"."rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "sellers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_key" text NOT NULL,
	"kind" text NOT NULL,
	"category" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"logo_path" text,
	"country" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"phone" text,
	"doc_paths" text[] NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"tier" text DEFAULT 'standard' NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating" double precision GENERATED ALWAYS AS (round(rating_sum::numeric / greatest(rating_count, 1), 2)::float8) STORED NOT NULL,
	"delivery_fee_minor" bigint NOT NULL,
	"free_delivery_from_minor" bigint,
	"delivery_radius_km" double precision,
	"delivery_minutes" integer DEFAULT 60 NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"transfer_alias" text,
	"applied_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "sellers_fee_not_negative" CHECK ("sellers"."delivery_fee_minor" >= 0)
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"from_operator" boolean NOT NULL,
	"body" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"lang" text NOT NULL,
	"status" text NOT NULL,
	"order_id" uuid,
	"order_reference" text,
	"preview" text NOT NULL,
	"last_from_operator" boolean NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courier_pings" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"path" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_balances" (
	"user_id" uuid NOT NULL,
	"country" text NOT NULL,
	"balance_minor" bigint NOT NULL,
	"entry_count" integer NOT NULL,
	CONSTRAINT "wallet_balances_user_id_country_pk" PRIMARY KEY("user_id","country")
);
--> statement-breakpoint
CREATE TABLE "wallet_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"country" text NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"delta_minor" bigint NOT NULL,
	"balance_after_minor" bigint DEFAULT 0 NOT NULL,
	"reason" text NOT NULL,
	"source_id" uuid NOT NULL,
	"order_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_entries_in_line" UNIQUE("user_id","country","position"),
	CONSTRAINT "wallet_entries_once" UNIQUE("source_id","reason"),
	CONSTRAINT "wallet_sign_matches_reason" CHECK ("wallet_entries"."delta_minor" <> 0 and ("wallet_entries"."delta_minor" < 0) = ("wallet_entries"."reason" = 'payment')),
	CONSTRAINT "wallet_never_overdrawn" CHECK ("wallet_entries"."balance_after_minor" >= 0)
);
--> statement-breakpoint
CREATE TABLE "deadlines" (
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"claim" uuid,
	CONSTRAINT "deadlines_kind_subject_id_pk" PRIMARY KEY("kind","subject_id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "sandbox_card_pages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"country" text NOT NULL,
	"language" text NOT NULL,
	"return_url" text NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_card_refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"refund_id" uuid NOT NULL,
	"page_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_state" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_types" ADD CONSTRAINT "ticket_types_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_shopper_id_users_id_fk" FOREIGN KEY ("shopper_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_ticket_type_id_ticket_types_id_fk" FOREIGN KEY ("ticket_type_id") REFERENCES "public"."ticket_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_shopper_id_users_id_fk" FOREIGN KEY ("shopper_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_shopper_id_users_id_fk" FOREIGN KEY ("shopper_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_payments" ADD CONSTRAINT "card_payments_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_refunds" ADD CONSTRAINT "card_refunds_payment_id_card_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."card_payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_refunds" ADD CONSTRAINT "card_refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_entries" ADD CONSTRAINT "statement_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_balances" ADD CONSTRAINT "points_balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_order_item_id_order_items_id_fk" FOREIGN KEY ("order_item_id") REFERENCES "public"."order_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sellers" ADD CONSTRAINT "sellers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_thread_id_support_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."support_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courier_pings" ADD CONSTRAINT "courier_pings_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_balances" ADD CONSTRAINT "wallet_balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_entries" ADD CONSTRAINT "wallet_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "addresses_one_default" ON "addresses" USING btree ("user_id") WHERE "addresses"."is_default";--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token_hash_index" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_counters_expires_at_index" ON "sign_in_counters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "decisions_at_id_index" ON "decisions" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "decisions_subject_id_index" ON "decisions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "services_country_created_at_id_index" ON "services" USING btree ("country","created_at","id");--> statement-breakpoint
CREATE INDEX "services_country_type_created_at_id_index" ON "services" USING btree ("country","type","created_at","id");--> statement-breakpoint
CREATE INDEX "services_seller_id_created_at_id_index" ON "services" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "services_search_text_index" ON "services" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "slots_service_id_start_index" ON "slots" USING btree ("service_id","start");--> statement-breakpoint
CREATE INDEX "favourites_user_id_created_at_product_id_index" ON "favourites" USING btree ("user_id","created_at","product_id");--> statement-breakpoint
CREATE INDEX "listing_counts_country_shelf_index" ON "listing_counts" USING btree ("country","shelf");--> statement-breakpoint
CREATE INDEX "products_seller_id_id_index" ON "products" USING btree ("seller_id","id");--> statement-breakpoint
CREATE INDEX "events_country_starts_at_id_index" ON "events" USING btree ("country","starts_at","id");--> statement-breakpoint
CREATE INDEX "events_seller_id_starts_at_id_index" ON "events" USING btree ("seller_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "ticket_types_event_id_index" ON "ticket_types" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "tickets_order_id_index" ON "tickets" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "tickets_shopper_id_issued_at_id_index" ON "tickets" USING btree ("shopper_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "tickets_ticket_type_id_index" ON "tickets" USING btree ("ticket_type_id");--> statement-breakpoint
CREATE UNIQUE INDEX "checkouts_shopper_id_idempotency_key_index" ON "checkouts" USING btree ("shopper_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "order_items_order_id_index" ON "order_items" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_reference_index" ON "orders" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "orders_checkout_id_index" ON "orders" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "orders_shopper_id_created_at_id_index" ON "orders" USING btree ("shopper_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_seller_id_created_at_id_index" ON "orders" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_unfinished_by_shopper" ON "orders" USING btree ("shopper_id","created_at","id") WHERE status not in ('completed', 'cancelled', 'rejected');--> statement-breakpoint
CREATE INDEX "orders_active_by_seller" ON "orders" USING btree ("seller_id","created_at","id") WHERE status in ('pending_payment', 'placed', 'accepted', 'ready', 'out_for_delivery');--> statement-breakpoint
CREATE INDEX "orders_under_way" ON "orders" USING btree ("due_at","id") WHERE status in ('accepted', 'ready', 'out_for_delivery');--> statement-breakpoint
CREATE INDEX "orders_bookings" ON "orders" USING btree ("seller_id","starts_at","id") WHERE kind = 'booking';--> statement-breakpoint
CREATE INDEX "orders_by_event" ON "orders" USING btree ("event_id") WHERE event_id is not null;--> statement-breakpoint
CREATE INDEX "card_payments_checkout_id_index" ON "card_payments" USING btree ("checkout_id");--> statement-breakpoint
CREATE UNIQUE INDEX "card_payments_one_undecided" ON "card_payments" USING btree ("checkout_id") WHERE status in ('open', 'processing');--> statement-breakpoint
CREATE INDEX "card_payments_wrong_amount" ON "card_payments" USING btree ("created_at","id") WHERE status = 'wrong_amount';--> statement-breakpoint
CREATE INDEX "card_refunds_failing" ON "card_refunds" USING btree ("created_at","id") WHERE status in ('owed', 'sent');--> statement-breakpoint
CREATE INDEX "statement_entries_seller_id_at_index" ON "statement_entries" USING btree ("seller_id","at");--> statement-breakpoint
CREATE INDEX "statement_entries_country_at_index" ON "statement_entries" USING btree ("country","at");--> statement-breakpoint
CREATE INDEX "refunds_order_id_index" ON "refunds" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "refunds_user_id_created_at_id_index" ON "refunds" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "refunds_seller_id_paid_at_index" ON "refunds" USING btree ("seller_id","paid_at");--> statement-breakpoint
CREATE INDEX "refunds_created_at_id_index" ON "refunds" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "refunds_queue" ON "refunds" USING btree ("created_at","id") WHERE "refunds"."status" in ('requested', 'approved');--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_one_open_request" ON "refunds" USING btree ("order_id") WHERE "refunds"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "reviews_order_id_index" ON "reviews" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "reviews_user_id_created_at_id_index" ON "reviews" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_product_id_created_at_id_rating_index" ON "reviews" USING btree ("product_id","created_at","id","rating");--> statement-breakpoint
CREATE INDEX "reviews_seller_id_created_at_id_rating_index" ON "reviews" USING btree ("seller_id","created_at","id","rating");--> statement-breakpoint
CREATE UNIQUE INDEX "sellers_owner_id_index" ON "sellers" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sellers_ranking" ON "sellers" USING btree ("country",(tier = 'gold'),"rating","id") WHERE status = 'verified';--> statement-breakpoint
CREATE INDEX "sellers_status_applied_at_id_index" ON "sellers" USING btree ("status","applied_at","id");--> statement-breakpoint
CREATE INDEX "support_messages_thread_id_at_id_index" ON "support_messages" USING btree ("thread_id","at","id");--> statement-breakpoint
CREATE INDEX "support_threads_user_id_last_message_at_id_index" ON "support_threads" USING btree ("user_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "support_threads_status_last_message_at_id_index" ON "support_threads" USING btree ("status","last_message_at","id");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_created_at_index" ON "uploads" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "deadlines_due_at_index" ON "deadlines" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "sandbox_card_pages_checkout_id_index" ON "sandbox_card_pages" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "sandbox_card_refunds_refund_id_index" ON "sandbox_card_refunds" USING btree ("refund_id");