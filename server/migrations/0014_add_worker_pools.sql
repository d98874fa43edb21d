CREATE TABLE "worker_pools" (
	"id" text PRIMARY KEY NOT NULL,
	"heartbeat_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "worker_pools" ENABLE ROW LEVEL SECURITY;