-- The views run with their owner's rights, so the app role must only read them.
REVOKE INSERT, UPDATE, DELETE ON investor_directory, blocked_investors, shared_holdings FROM keelson_app;
--> statement-breakpoint
-- A followee may answer a request, but not point it at another user.
REVOKE UPDATE ON follows, blocks FROM keelson_app;
--> statement-breakpoint
GRANT UPDATE (status, is_auto_accepted) ON follows TO keelson_app;
--> statement-breakpoint
-- Overrides whatever status the follower supplied, and skips a followee that they cannot find.
CREATE FUNCTION set_initial_follow_status() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- The lock orders this insert before or after a concurrent change of visibility.
  SELECT visibility = 'public' INTO NEW.is_auto_accepted FROM portfolios
  WHERE id = (SELECT portfolio_id FROM investor_directory WHERE id = NEW.followee_id)
  FOR SHARE;
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;
  NEW.status := CASE WHEN NEW.is_auto_accepted THEN 'accepted' ELSE 'pending' END;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER set_initial_follow_status BEFORE INSERT ON follows
FOR EACH ROW WHEN (current_user = 'keelson_app') EXECUTE FUNCTION set_initial_follow_status();
--> statement-breakpoint
-- Any change to `shared` asks for approval again, so that public, private, shared does not skip it.
CREATE FUNCTION apply_visibility_to_follows() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.visibility = 'public' THEN
    UPDATE follows SET status = 'accepted', is_auto_accepted = true
    WHERE followee_id = NEW.owner_id AND status = 'pending';
  ELSIF NEW.visibility = 'shared' THEN
    UPDATE follows SET status = 'pending', is_auto_accepted = false
    WHERE followee_id = NEW.owner_id AND is_auto_accepted;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER apply_visibility_to_follows AFTER UPDATE OF visibility ON portfolios
FOR EACH ROW WHEN (OLD.visibility <> NEW.visibility) EXECUTE FUNCTION apply_visibility_to_follows();
--> statement-breakpoint
CREATE FUNCTION delete_blocked_follows() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM follows
  WHERE (follower_id, followee_id) IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER delete_blocked_follows AFTER INSERT ON blocks
FOR EACH ROW EXECUTE FUNCTION delete_blocked_follows();
--> statement-breakpoint
-- For the handle search and the follower counts of investor_directory.
CREATE INDEX users_handle_prefix_index ON users (handle text_pattern_ops);
--> statement-breakpoint
CREATE INDEX users_suspended_index ON users (id) WHERE suspended_at IS NOT NULL;
