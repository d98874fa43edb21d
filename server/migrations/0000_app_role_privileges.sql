-- The app role may address every table and view created from here on. Row-level security decides
-- which rows it reaches: every table enables it, and a table without a policy shows none.
GRANT USAGE ON SCHEMA public TO keelson_app;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO keelson_app;
