-- A call that began before a deletion must not store anything of that player after it.
-- The lock makes the two take turns: either the row is in time to be erased, or it is refused.
-- The arguments name the columns that hold players.
CREATE FUNCTION refuse_deleted_players() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	player_column text;
	deleted timestamptz;
BEGIN
	FOREACH player_column IN ARRAY TG_ARGV LOOP
		SELECT deleted_at INTO deleted FROM profiles
		WHERE id = (to_jsonb(NEW) ->> player_column)::uuid FOR KEY SHARE;
		IF deleted IS NOT NULL THEN
			RAISE foreign_key_violation USING CONSTRAINT = TG_NAME;
		END IF;
	END LOOP;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER messages_refuse_deleted_players BEFORE INSERT ON messages
FOR EACH ROW WHEN (NEW.text <> '') EXECUTE FUNCTION refuse_deleted_players('sender_id');
--> statement-breakpoint
CREATE TRIGGER chat_members_refuse_deleted_players BEFORE INSERT ON chat_members
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('profile_id');
--> statement-breakpoint
CREATE TRIGGER match_requests_refuse_deleted_players BEFORE INSERT ON match_requests
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('creator_id');
--> statement-breakpoint
CREATE TRIGGER games_refuse_deleted_players BEFORE INSERT ON games
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('host_id', 'guest_id');
--> statement-breakpoint
CREATE TRIGGER play_alerts_refuse_deleted_players BEFORE INSERT ON play_alerts
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('profile_id');
--> statement-breakpoint
CREATE TRIGGER friendships_refuse_deleted_players BEFORE INSERT ON friendships
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('requester_id', 'addressee_id');
--> statement-breakpoint
CREATE TRIGGER blocks_refuse_deleted_players BEFORE INSERT ON blocks
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('blocker_id', 'blocked_id');
--> statement-breakpoint
CREATE TRIGGER location_photos_refuse_deleted_players BEFORE INSERT ON location_photos
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('uploaded_by');
--> statement-breakpoint
CREATE TRIGGER reports_refuse_deleted_players BEFORE INSERT ON reports
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('reporter_id', 'target_id');
--> statement-breakpoint
CREATE TRIGGER invitations_refuse_deleted_players BEFORE INSERT ON invitations
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('profile_id', 'inviter_id');
--> statement-breakpoint
CREATE TRIGGER league_members_refuse_deleted_players BEFORE INSERT ON league_members
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('profile_id');
--> statement-breakpoint
CREATE TRIGGER tournament_entries_refuse_deleted_players BEFORE INSERT ON tournament_entries
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_players('profile_id');
