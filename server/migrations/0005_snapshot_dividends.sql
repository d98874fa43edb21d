DROP POLICY "owner_access" ON "holding_imports" CASCADE;--> statement-breakpoint
DROP TABLE "holding_imports" CASCADE;--> statement-breakpoint
ALTER TABLE "value_snapshots" ADD COLUMN "dividend_income" numeric DEFAULT '0' NOT NULL;