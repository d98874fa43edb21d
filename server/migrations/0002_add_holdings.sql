CREATE TYPE "public"."asset_type" AS ENUM('stock', 'etf');--> statement-breakpoint
CREATE TABLE "holding_idempotency_keys" (
	"portfolio_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "holding_idempotency_keys_portfolio_id_idempotency_key_pk" PRIMARY KEY("portfolio_id","idempotency_key")
);
--> statement-breakpoint
ALTER TABLE "holding_idempotency_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "holding_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "holding_imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "holdings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"asset_type" "asset_type" NOT NULL,
	"quantity" numeric NOT NULL,
	"avg_cost" numeric NOT NULL,
	"currency" varchar(3) DEFAULT 'USD' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"split_adjusted_through" date NOT NULL,
	"split_notice" jsonb,
	"imported_quantity" numeric,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "holdings_portfolio_id_symbol_unique" UNIQUE("portfolio_id","symbol"),
	CONSTRAINT "holdings_quantity_positive" CHECK ("holdings"."quantity" > 0),
	CONSTRAINT "holdings_avg_cost_not_negative" CHECK ("holdings"."avg_cost" >= 0)
);
--> statement-breakpoint
ALTER TABLE "holdings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "value_snapshots" (
	"portfolio_id" uuid NOT NULL,
	"date" date NOT NULL,
	"total_value" numeric NOT NULL,
	"net_flow" numeric NOT NULL,
	"return_index" double precision NOT NULL,
	"positions" jsonb,
	CONSTRAINT "value_snapshots_portfolio_id_date_pk" PRIMARY KEY("portfolio_id","date")
);
--> statement-breakpoint
ALTER TABLE "value_snapshots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "holding_idempotency_keys" ADD CONSTRAINT "holding_idempotency_keys_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holding_imports" ADD CONSTRAINT "holding_imports_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "value_snapshots" ADD CONSTRAINT "value_snapshots_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "holding_imports_portfolio_id_index" ON "holding_imports" USING btree ("portfolio_id");--> statement-breakpoint
CREATE POLICY "owner_access" ON "holding_idempotency_keys" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("holding_idempotency_keys"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("holding_idempotency_keys"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_access" ON "holding_imports" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("holding_imports"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("holding_imports"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_access" ON "holdings" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("holdings"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("holdings"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_access" ON "value_snapshots" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("value_snapshots"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("value_snapshots"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid));