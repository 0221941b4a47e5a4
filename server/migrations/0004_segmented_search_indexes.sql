-- A key for each n-gram and one for the company, all starting with the segment.
CREATE FUNCTION list_search_keys(segment bigint, company_id uuid, content text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL RESTRICTED AS $$
BEGIN
	-- The name is qualified, because a restore builds the index with an empty search path.
	RETURN array_to_tsvector((segment || '@' || company_id) || ARRAY(
		SELECT segment || ' ' || ngram
		FROM unnest(tsvector_to_array(public.list_ngrams(content))) AS ngram
	));
END
$$;--> statement-breakpoint
-- Both tables are locked before either build, so that a lock timeout discards no work.
DROP INDEX "service_messages_search_index";--> statement-breakpoint
CREATE INDEX "tasks_list_search_index" ON "tasks" USING gin (list_search_keys(floor(date_part('epoch', "required_at" - timestamptz 'epoch') / 604800)::bigint, "company_id", "search_text")) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "service_messages_search_index" ON "service_messages" USING gin (list_search_keys("insertion_order" / 4096, "company_id", "search_text"));--> statement-breakpoint
-- The planner never sees a search's keys, so computing them for a sample would only slow ANALYZE.
ALTER INDEX "tasks_list_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "service_messages_search_index" ALTER COLUMN 1 SET STATISTICS 0;
