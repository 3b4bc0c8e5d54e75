-- An open request carries copies of its creator's rating and contact preference
-- and of its table's position. These triggers hold for every writer.
CREATE FUNCTION copy_creator_to_open_requests() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE match_requests
	SET creator_rating = NEW.rating, friends_only = NEW.contact_pref = 'friends_only'
	WHERE creator_id = NEW.id AND status = 'open';
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER profiles_reach_open_requests AFTER UPDATE OF rating, contact_pref ON profiles
FOR EACH ROW WHEN (OLD.rating <> NEW.rating OR OLD.contact_pref <> NEW.contact_pref)
EXECUTE FUNCTION copy_creator_to_open_requests();
--> statement-breakpoint
CREATE FUNCTION copy_position_to_open_requests() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE match_requests SET lat = NEW.lat, lng = NEW.lng
	WHERE location_id = NEW.id AND status = 'open';
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER locations_reach_open_requests AFTER UPDATE OF lat, lng ON locations
FOR EACH ROW WHEN (OLD.lat <> NEW.lat OR OLD.lng <> NEW.lng)
EXECUTE FUNCTION copy_position_to_open_requests();
