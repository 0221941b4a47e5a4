-- For each two neighbouring words, the end of the first and the start of the second.
-- Restricted, because starting parallel workers takes longer than finding a page of matches.
CREATE FUNCTION list_word_pairs(content text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL RESTRICTED AS $$
DECLARE
	words text[] := array_remove(string_to_array(content, ' '), '');
BEGIN
	RETURN ARRAY(
		SELECT right(first, 4) || ' ' || left(second, 4)
		FROM unnest(words, words[2:]) AS pair (first, second)
		WHERE second IS NOT NULL
	);
END
$$;--> statement-breakpoint
CREATE INDEX "service_messages_phrase_search_index" ON "service_messages" USING gin (list_word_pairs("search_text"));--> statement-breakpoint
-- The planner has no statistics for an expression index until its table is analysed.
ANALYZE "service_messages";
