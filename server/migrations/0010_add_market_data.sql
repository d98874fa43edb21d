CREATE TYPE "public"."instrument_type" AS ENUM('stock', 'etf');--> statement-breakpoint
CREATE TABLE "instruments" (
	"symbol" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"type" "instrument_type" NOT NULL,
	"exchange" text,
	"cik" text,
	"is_depositary_receipt" boolean NOT NULL,
	"is_preferred" boolean NOT NULL,
	"is_active" boolean NOT NULL,
	"is_in_upstream_list" boolean DEFAULT false NOT NULL,
	"dollar_volume" double precision,
	"sector" text,
	"description" text,
	"homepage_url" text,
	"list_date" date,
	"employee_count" double precision,
	"class_share_count" double precision,
	"total_share_count" double precision,
	"logo_path" text,
	"fetched_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "instruments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "market_documents" (
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"value_json" text NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "market_documents_kind_key_pk" PRIMARY KEY("kind","key")
);
--> statement-breakpoint
ALTER TABLE "market_documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quotes" (
	"symbol" text PRIMARY KEY NOT NULL,
	"price" numeric NOT NULL,
	"change" numeric NOT NULL,
	"change_pct" numeric NOT NULL,
	"prev_close" numeric NOT NULL,
	"as_of" timestamp with time zone NOT NULL,
	"trading_date" date NOT NULL,
	"feed" text NOT NULL,
	"is_stale" boolean NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "quotes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "watch_items" (
	"user_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "watch_items_user_id_symbol_pk" PRIMARY KEY("user_id","symbol")
);
--> statement-breakpoint
ALTER TABLE "watch_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_symbol_instruments_symbol_fk" FOREIGN KEY ("symbol") REFERENCES "public"."instruments"("symbol") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "market_documents_fetched_at_index" ON "market_documents" USING btree ("fetched_at");--> statement-breakpoint
CREATE POLICY "public_read" ON "instruments" AS PERMISSIVE FOR SELECT TO "keelson_app" USING (true);--> statement-breakpoint
CREATE POLICY "public_read" ON "quotes" AS PERMISSIVE FOR SELECT TO "keelson_app" USING (true);--> statement-breakpoint
CREATE POLICY "owner_access" ON "watch_items" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("watch_items"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("watch_items"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);