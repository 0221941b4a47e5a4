-- Every substring of one or two characters, which a trigram index cannot find.
-- Restricted, because starting parallel workers takes longer than finding a page of matches.
CREATE FUNCTION list_short_substrings(content text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL RESTRICTED AS $$
DECLARE
	characters text[] := string_to_array(content, NULL);
BEGIN
	RETURN characters || ARRAY(
		SELECT first || second FROM unnest(characters, characters[2:]) AS pair (first, second)
		WHERE second IS NOT NULL
	);
END
$$;--> statement-breakpoint
CREATE INDEX "service_messages_short_search_index" ON "service_messages" USING gin (list_short_substrings("search_text")) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "companies_name_index" ON "companies" USING btree (lower("name"),"id");--> statement-breakpoint
-- The planner has no statistics for an expression index until its table is analysed.
ANALYZE "service_messages";
