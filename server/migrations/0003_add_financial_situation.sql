CREATE TABLE "debts" (
	"user_id" uuid NOT NULL,
	"list_index" integer NOT NULL,
	"type" text NOT NULL,
	"balance" numeric NOT NULL,
	"apr_pct" numeric NOT NULL,
	CONSTRAINT "debts_user_id_list_index_pk" PRIMARY KEY("user_id","list_index")
);
--> statement-breakpoint
ALTER TABLE "debts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "financial_situations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"birth_year" integer,
	"country" text,
	"experience_level" text,
	"monthly_income" numeric,
	"has_variable_income" boolean,
	"monthly_expenses" numeric,
	"emergency_savings" numeric,
	"has_unclaimed_employer_match" boolean,
	"monthly_contribution" numeric,
	"external_investment_value" numeric,
	"are_debts_known" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "financial_situations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "goal_targets" (
	"user_id" uuid NOT NULL,
	"goal" text NOT NULL,
	"target_amount" numeric,
	"target_year" integer,
	CONSTRAINT "goal_targets_user_id_goal_pk" PRIMARY KEY("user_id","goal")
);
--> statement-breakpoint
ALTER TABLE "goal_targets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "debts" ADD CONSTRAINT "debts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "financial_situations" ADD CONSTRAINT "financial_situations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_targets" ADD CONSTRAINT "goal_targets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "owner_access" ON "debts" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("debts"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("debts"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_access" ON "financial_situations" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("financial_situations"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("financial_situations"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_access" ON "goal_targets" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("goal_targets"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("goal_targets"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);