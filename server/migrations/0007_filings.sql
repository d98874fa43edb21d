CREATE TYPE "public"."position_change" AS ENUM('new', 'added', 'reduced', 'sold', 'same');--> statement-breakpoint
CREATE TABLE "edgar_rate_limit" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"next_request_at" timestamp with time zone NOT NULL,
	"paused_until" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "edgar_rate_limit" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "fund_positions" (
	"fund_id" uuid NOT NULL,
	"period" date NOT NULL,
	"rank" integer NOT NULL,
	"issuer" text NOT NULL,
	"name" text NOT NULL,
	"cusip" text NOT NULL,
	"symbol" text,
	"value_usd" numeric NOT NULL,
	"shares" numeric NOT NULL,
	"weight_pct" double precision NOT NULL,
	"change" "position_change",
	"share_change_pct" double precision,
	"traded_value_usd" numeric NOT NULL,
	CONSTRAINT "fund_positions_fund_id_period_rank_pk" PRIMARY KEY("fund_id","period","rank")
);
--> statement-breakpoint
ALTER TABLE "fund_positions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "fund_reports" (
	"fund_id" uuid NOT NULL,
	"period" date NOT NULL,
	"filed_on" date NOT NULL,
	"filing_url" text,
	"accession_numbers" text[] NOT NULL,
	"is_complete" boolean NOT NULL,
	"is_sample" boolean NOT NULL,
	"total_value_usd" numeric NOT NULL,
	"position_count" integer NOT NULL,
	"change_counts" jsonb,
	CONSTRAINT "fund_reports_fund_id_period_pk" PRIMARY KEY("fund_id","period")
);
--> statement-breakpoint
ALTER TABLE "fund_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "fundamentals" (
	"symbol" text NOT NULL,
	"period_end" date NOT NULL,
	"fiscal_year" integer NOT NULL,
	"revenue" numeric,
	"net_income" numeric,
	"op_cash_flow" numeric,
	"capex" numeric,
	CONSTRAINT "fundamentals_symbol_period_end_pk" PRIMARY KEY("symbol","period_end")
);
--> statement-breakpoint
ALTER TABLE "fundamentals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "funds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"manager" text,
	"cik" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "funds_cik_unique" UNIQUE("cik"),
	CONSTRAINT "funds_cik_format" CHECK ("funds"."cik" ~ '^[0-9]{1,10}$')
);
--> statement-breakpoint
ALTER TABLE "funds" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "valuations" (
	"symbol" text PRIMARY KEY NOT NULL,
	"intrinsic_value" numeric,
	"inputs" jsonb,
	"reason" text,
	"shares_out" numeric,
	"share_count" jsonb,
	"currency" text NOT NULL,
	"filings_url" text,
	"is_sample" boolean NOT NULL,
	"computed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "valuations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "fund_positions" ADD CONSTRAINT "fund_positions_report_fk" FOREIGN KEY ("fund_id","period") REFERENCES "public"."fund_reports"("fund_id","period") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fund_reports" ADD CONSTRAINT "fund_reports_fund_id_funds_id_fk" FOREIGN KEY ("fund_id") REFERENCES "public"."funds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fundamentals" ADD CONSTRAINT "fundamentals_symbol_valuations_symbol_fk" FOREIGN KEY ("symbol") REFERENCES "public"."valuations"("symbol") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fund_positions_symbol_period_fund_id_index" ON "fund_positions" USING btree ("symbol","period","fund_id");--> statement-breakpoint
CREATE POLICY "public_read" ON "fund_positions" AS PERMISSIVE FOR SELECT TO "keelson_app" USING (true);