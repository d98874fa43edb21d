CREATE TABLE "holding_undo_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "holding_undo_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "holding_undo_records" ADD CONSTRAINT "holding_undo_records_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "holding_undo_records_portfolio_id_index" ON "holding_undo_records" USING btree ("portfolio_id");--> statement-breakpoint
CREATE POLICY "owner_access" ON "holding_undo_records" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("holding_undo_records"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid)) WITH CHECK ("holding_undo_records"."portfolio_id" = (select id from portfolios where owner_id = nullif(current_setting('app.user_id', true), '')::uuid));