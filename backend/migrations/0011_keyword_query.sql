-- Requires every word of content as a prefix. Returns NULL if content has no word.
-- A plural loses its "s", so that "barbers" finds "barber". "Jobs" is ignored unless it is the only word.
CREATE OR REPLACE FUNCTION build_keyword_query(content text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT coalesce(
    string_agg(term, ' & ') FILTER (WHERE lexeme !~ '^(job|empleo|trabajo)s?$'),
    string_agg(term, ' & ')
  )::tsquery
  FROM (
    SELECT lexeme, quote_literal(regexp_replace(lexeme, '(...[^s])s$', '\1')) || ':*' AS term
    FROM unnest(extract_keywords(content))
  ) AS terms
);
