-- The schema declares their successors, profiles_by_…_rank.
DROP INDEX profiles_ranked_in_neighbourhood, profiles_ranked_in_city, profiles_ranked_in_country;
