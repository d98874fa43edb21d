CREATE TYPE "public"."follow_status" AS ENUM('pending', 'accepted');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_users" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
ALTER TABLE "blocks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "follows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"status" "follow_status" DEFAULT 'pending' NOT NULL,
	"is_auto_accepted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_unique" UNIQUE("follower_id","followee_id"),
	CONSTRAINT "follows_distinct_users" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
ALTER TABLE "follows" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"is_enabled" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notification_settings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "push_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_token_hash" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	"token" text NOT NULL,
	"registered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "push_devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "push_devices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_status_index" ON "follows" USING btree ("followee_id","status");--> statement-breakpoint
CREATE INDEX "push_devices_session_token_hash_index" ON "push_devices" USING btree ("session_token_hash");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_user_id_index" ON "reports" USING btree ("target_user_id");--> statement-breakpoint
CREATE VIEW "public"."blocked_investors" WITH (security_barrier = true) AS (
  select users.id, users.handle
  from blocks
  join users on users.id = blocks.blocked_id
  where blocks.blocker_id = (select nullif(current_setting('app.user_id', true), '')::uuid) and users.handle is not null and users.suspended_at is null
);--> statement-breakpoint
CREATE VIEW "public"."investor_directory" WITH (security_barrier = true) AS (
  select users.id, users.handle, portfolios.id as portfolio_id, portfolios.visibility,
    coalesce(follows.status::text, 'none') as follow_status,
    users.id = (select nullif(current_setting('app.user_id', true), '')::uuid) as is_self,
    users.id = (select nullif(current_setting('app.user_id', true), '')::uuid)
      or portfolios.visibility = 'public'
      or (portfolios.visibility = 'shared' and follows.status is not distinct from 'accepted')
      as can_view,
    portfolios.visibility = 'public' and follows.status is null and users.id <> (select nullif(current_setting('app.user_id', true), '')::uuid)
      and (select true from holdings where portfolio_id = portfolios.id limit 1) is true
      as is_discoverable,
    (select count(*)::integer from follows incoming
      where incoming.followee_id = users.id and incoming.status = 'accepted'
        and incoming.follower_id not in (select id from users where suspended_at is not null)
    ) as follower_count
  from users
  join portfolios on portfolios.owner_id = users.id
  left join follows on follows.followee_id = users.id and follows.follower_id = (select nullif(current_setting('app.user_id', true), '')::uuid)
  where (select nullif(current_setting('app.user_id', true), '')::uuid) is not null
    and users.suspended_at is null
    and users.id not in (
      select blocked_id from blocks where blocker_id = (select nullif(current_setting('app.user_id', true), '')::uuid)
      union all
      select blocker_id from blocks where blocked_id = (select nullif(current_setting('app.user_id', true), '')::uuid))
);--> statement-breakpoint
CREATE VIEW "public"."shared_holdings" WITH (security_barrier = true) AS (
  select holdings.portfolio_id, holdings.symbol,
    round(100 * lot.value / coalesce(nullif(sum(lot.value) over portfolio, 0), 1), 1) as weight_pct,
    round(100 * (lot.value - lot.cost) / lot.cost) as gain_pct,
    round(100 * sum(lot.value - lot.cost) over portfolio
      / sum(lot.cost) filter (where quote.price is not null) over portfolio) as total_gain_pct,
    quote.price, holdings.currency, rate.usd_rate, splits.split_count
  from investor_directory
  join holdings on holdings.portfolio_id = investor_directory.portfolio_id
  left join lateral (
    select price, trading_date from quotes where symbol = holdings.symbol limit 1
  ) quote on true
  left join lateral (
    select (value_json::json #>> '{}')::numeric as usd_rate from market_documents
    where holdings.currency <> 'USD' and kind = 'usd_rate' and key = holdings.currency limit 1
  ) rate on true
  cross join lateral (
    select count(*)::integer as split_count,
      coalesce(exp(sum(ln(split_to / split_from) * (
        (execution_date <= quote.trading_date)::integer
        - (execution_date <= holdings.split_adjusted_through)::integer
      )))::numeric, 1) as factor
    from json_to_recordset((
      select value_json::json from market_documents where kind = 'splits' and key = holdings.symbol
    )) as split (execution_date date, split_from float, split_to float)
  ) splits
  cross join lateral (
    select holdings.quantity * quote.price * splits.factor as value,
      holdings.quantity * nullif(holdings.avg_cost, 0)
        * case when holdings.currency = 'USD' then 1 else nullif(rate.usd_rate, 0) end as cost
  ) lot
  where investor_directory.can_view
  window portfolio as (partition by holdings.portfolio_id)
);--> statement-breakpoint
CREATE POLICY "owner_access" ON "blocks" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("blocks"."blocker_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("blocks"."blocker_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "either_user_select" ON "follows" AS PERMISSIVE FOR SELECT TO "keelson_app" USING ("follows"."follower_id" = nullif(current_setting('app.user_id', true), '')::uuid or "follows"."followee_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "either_user_delete" ON "follows" AS PERMISSIVE FOR DELETE TO "keelson_app" USING ("follows"."follower_id" = nullif(current_setting('app.user_id', true), '')::uuid or "follows"."followee_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "follower_insert" ON "follows" AS PERMISSIVE FOR INSERT TO "keelson_app" WITH CHECK ("follows"."follower_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "followee_update" ON "follows" AS PERMISSIVE FOR UPDATE TO "keelson_app" USING ("follows"."followee_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_access" ON "notification_settings" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("notification_settings"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("notification_settings"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "reporter_insert" ON "reports" AS PERMISSIVE FOR INSERT TO "keelson_app" WITH CHECK ("reports"."reporter_id" = nullif(current_setting('app.user_id', true), '')::uuid and "reports"."status" = 'open');