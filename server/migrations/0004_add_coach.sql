CREATE TYPE "public"."message_role" AS ENUM('user', 'assistant');--> statement-breakpoint
CREATE TYPE "public"."message_status" AS ENUM('sending', 'streaming', 'done', 'failed');--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"role" "message_role" NOT NULL,
	"content" text NOT NULL,
	"status" "message_status" NOT NULL,
	"use_portfolio" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"author" text,
	"routed_questions" json DEFAULT '[]'::json NOT NULL,
	"cards" json DEFAULT '[]'::json NOT NULL,
	"sources" json DEFAULT '[]'::json NOT NULL,
	"follow_ups" json DEFAULT '[]'::json NOT NULL,
	"is_stopped" boolean DEFAULT false NOT NULL,
	"retry_count" integer DEFAULT 0 NOT NULL,
	"heartbeat_at" timestamp with time zone,
	"cancel_requested_at" timestamp with time zone,
	CONSTRAINT "chat_messages_thread_id_position_unique" UNIQUE("thread_id","position")
);
--> statement-breakpoint
ALTER TABLE "chat_messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text DEFAULT 'New chat' NOT NULL,
	"is_title_final" boolean DEFAULT false NOT NULL,
	"preview" text DEFAULT '' NOT NULL,
	"intent" text,
	"message_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_threads_id_user_id_unique" UNIQUE("id","user_id")
);
--> statement-breakpoint
ALTER TABLE "chat_threads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "coach_consents" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"provider_name" text NOT NULL,
	"is_granted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "coach_consents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "coach_usage" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"message_count" integer NOT NULL,
	CONSTRAINT "coach_usage_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
ALTER TABLE "coach_usage" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_fk" FOREIGN KEY ("thread_id","user_id") REFERENCES "public"."chat_threads"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_consents" ADD CONSTRAINT "coach_consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_usage" ADD CONSTRAINT "coach_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_threads_user_id_updated_at_index" ON "chat_threads" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE POLICY "owner_access" ON "chat_messages" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("chat_messages"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("chat_messages"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_access" ON "chat_threads" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("chat_threads"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("chat_threads"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_access" ON "coach_consents" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("coach_consents"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("coach_consents"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "owner_access" ON "coach_usage" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("coach_usage"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("coach_usage"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);