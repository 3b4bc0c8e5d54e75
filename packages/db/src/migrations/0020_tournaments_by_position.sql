ALTER TABLE "tournaments" ADD COLUMN "lat" double precision;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "lng" double precision;--> statement-breakpoint
CREATE INDEX "tournaments_public_by_position" ON "tournaments" USING btree ("lat","lng") WHERE "tournaments"."visibility" = 'public' and "tournaments"."status" in ('open', 'full', 'running');--> statement-breakpoint
UPDATE tournaments SET lat = locations.lat, lng = locations.lng FROM locations WHERE locations.id = location_id;
--> statement-breakpoint
ANALYZE tournaments;
--> statement-breakpoint
CREATE FUNCTION copy_position_from_table() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	SELECT lat, lng INTO NEW.lat, NEW.lng FROM locations WHERE id = NEW.location_id;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER tournaments_take_their_position BEFORE INSERT OR UPDATE OF location_id ON tournaments
FOR EACH ROW EXECUTE FUNCTION copy_position_from_table();
--> statement-breakpoint
CREATE FUNCTION copy_position_to_live_tournaments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE tournaments SET lat = NEW.lat, lng = NEW.lng
	WHERE id IN (
		SELECT id FROM tournaments WHERE location_id = NEW.id AND status IN ('open', 'full', 'running')
		ORDER BY id FOR NO KEY UPDATE);
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER locations_reach_live_tournaments AFTER UPDATE OF lat, lng ON locations
FOR EACH ROW WHEN (OLD.lat <> NEW.lat OR OLD.lng <> NEW.lng)
EXECUTE FUNCTION copy_position_to_live_tournaments();
