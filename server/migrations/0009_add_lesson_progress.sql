CREATE TABLE "lesson_progress" (
	"user_id" uuid NOT NULL,
	"slug" text NOT NULL,
	"last_opened_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone,
	"correct_answer_count" integer,
	CONSTRAINT "lesson_progress_user_id_slug_pk" PRIMARY KEY("user_id","slug")
);
--> statement-breakpoint
ALTER TABLE "lesson_progress" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "owner_access" ON "lesson_progress" AS PERMISSIVE FOR ALL TO "keelson_app" USING ("lesson_progress"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("lesson_progress"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);