-- Each ranking in its order. The negated columns let one row comparison resume a page.
CREATE INDEX profiles_ranked_in_neighbourhood
ON profiles (neighbourhood_id, (-rating), (-rated_matches), rating_reached_at, id) INCLUDE (rating, rated_matches)
WHERE rated_matches >= 3 AND deleted_at IS NULL AND suspended_at IS NULL AND neighbourhood_id IS NOT NULL;
--> statement-breakpoint
CREATE INDEX profiles_ranked_in_city
ON profiles (city_id, (-rating), (-rated_matches), rating_reached_at, id) INCLUDE (rating, rated_matches)
WHERE rated_matches >= 3 AND deleted_at IS NULL AND suspended_at IS NULL;
--> statement-breakpoint
CREATE INDEX profiles_ranked_in_country
ON profiles (country_code, (-rating), (-rated_matches), rating_reached_at, id) INCLUDE (rating, rated_matches)
WHERE rated_matches >= 3 AND deleted_at IS NULL AND suspended_at IS NULL;
--> statement-breakpoint
-- Adds the changed profiles to ranking_counts, or with the argument -1 takes them off.
-- It merges the rows of a key that nobody holds, and writes a new row beside those that
-- somebody does. So it never waits for another transaction, and cannot deadlock.
CREATE FUNCTION count_ranked_players() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	WITH moved AS (
		SELECT scope, area, rating, count(*) * TG_ARGV[0]::int AS players
		FROM changed, LATERAL (VALUES ('neighbourhood', neighbourhood_id), ('city', city_id), ('country', country_code)) AS home (scope, area)
		WHERE rated_matches >= 3 AND deleted_at IS NULL AND suspended_at IS NULL AND area IS NOT NULL
		GROUP BY scope, area, rating
	), merged AS (
		DELETE FROM ranking_counts WHERE id = ANY (ARRAY(
			SELECT free.id FROM moved, LATERAL (
				SELECT id FROM ranking_counts
				WHERE scope = moved.scope AND area = moved.area AND rating = moved.rating
				FOR UPDATE SKIP LOCKED
			) AS free
		))
		RETURNING scope, area, rating, players
	)
	INSERT INTO ranking_counts (scope, area, rating, players)
	SELECT scope, area, rating, sum(players)
	FROM (TABLE moved UNION ALL TABLE merged) AS parts
	GROUP BY scope, area, rating
	HAVING sum(players) <> 0
	ORDER BY scope, area, rating;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER profiles_enter_rankings AFTER INSERT ON profiles
REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_ranked_players('1');
--> statement-breakpoint
CREATE TRIGGER profiles_take_new_rank AFTER UPDATE ON profiles
REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_ranked_players('1');
--> statement-breakpoint
-- Counts the players who are ranked already, while only the adding trigger exists.
UPDATE profiles SET rating = rating WHERE rated_matches >= 3;
--> statement-breakpoint
CREATE TRIGGER profiles_leave_old_rank AFTER UPDATE ON profiles
REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_ranked_players('-1');
--> statement-breakpoint
CREATE TRIGGER profiles_leave_rankings AFTER DELETE ON profiles
REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_ranked_players('-1');
