-- The five characters from each position, or as many as remain. A shorter term is a prefix of one.
-- Restricted, because starting parallel workers takes longer than finding a page of matches.
CREATE FUNCTION list_ngrams(content text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL RESTRICTED AS $$
DECLARE
	characters text[] := string_to_array(content, NULL);
BEGIN
	RETURN array_to_tsvector(ARRAY(
		SELECT concat(character_1, character_2, character_3, character_4, character_5)
		FROM unnest(characters, characters[2:], characters[3:], characters[4:], characters[5:])
			AS ngram (character_1, character_2, character_3, character_4, character_5)
	));
END
$$;--> statement-breakpoint
-- Dropped first, so that a lock timeout does not discard the new index.
DROP INDEX "service_messages_short_search_index";--> statement-breakpoint
DROP INDEX "service_messages_search_index";--> statement-breakpoint
CREATE INDEX "service_messages_search_index" ON "service_messages" USING gin (list_ngrams("search_text"));--> statement-breakpoint
-- The planner has no statistics for an expression index until its table is analysed.
ANALYZE "service_messages";
