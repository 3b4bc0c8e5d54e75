-- The Mercator world is 2^level squares wide and high, as in rules/map.ts.
CREATE FUNCTION map_column(lng float8, level int) RETURNS int LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN least(floor((lng + 180) / 360 * (1 << level))::int, (1 << level) - 1);
--> statement-breakpoint
CREATE FUNCTION map_row(lat float8, level int) RETURNS int LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor((0.5 - asinh(tan(radians(greatest(-85, least(85, lat))))) / (2 * pi())) * (1 << level))::int;
--> statement-breakpoint
-- Runs once for each statement, so a bulk import costs one upsert. Squares are
-- locked in key order, and a change that moves no count locks none.
CREATE FUNCTION count_tables_in_map_squares() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	added text := 'SELECT lat, lng, kind, status, 1 AS sign FROM new_rows';
	removed text := 'SELECT lat, lng, kind, status, -1 AS sign FROM old_rows';
BEGIN
	EXECUTE format($upsert$
		INSERT INTO map_squares AS square (level, x, y, kind, status, count, lat_sum, lng_sum)
		SELECT level, map_column(lng, level), map_row(lat, level), kind, status, sum(gain), sum(gain * lat), sum(gain * lng)
		FROM (
			SELECT lat, lng, kind, status, sum(sign)::int AS gain FROM (%s) AS changes
			WHERE status <> 'hidden' GROUP BY 1, 2, 3, 4 HAVING sum(sign) <> 0
		) AS gains, unnest(ARRAY[4, 7, 10, 12, 14]) AS level
		GROUP BY 1, 2, 3, 4, 5 ORDER BY 1, 2, 3, 4, 5
		ON CONFLICT (level, x, y, kind, status) DO UPDATE SET
			count = square.count + excluded.count,
			lat_sum = square.lat_sum + excluded.lat_sum,
			lng_sum = square.lng_sum + excluded.lng_sum
	$upsert$, CASE TG_OP WHEN 'INSERT' THEN added WHEN 'DELETE' THEN removed ELSE added || ' UNION ALL ' || removed END);
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER added_locations_reach_map_squares AFTER INSERT ON locations
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION count_tables_in_map_squares();
--> statement-breakpoint
CREATE TRIGGER changed_locations_reach_map_squares AFTER UPDATE ON locations
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION count_tables_in_map_squares();
--> statement-breakpoint
CREATE TRIGGER removed_locations_reach_map_squares AFTER DELETE ON locations
REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION count_tables_in_map_squares();
--> statement-breakpoint
INSERT INTO map_squares (level, x, y, kind, status, count, lat_sum, lng_sum)
SELECT level, map_column(lng, level), map_row(lat, level), kind, status, count(*), sum(lat), sum(lng)
FROM locations, unnest(ARRAY[4, 7, 10, 12, 14]) AS level
WHERE status <> 'hidden' GROUP BY 1, 2, 3, 4, 5;
