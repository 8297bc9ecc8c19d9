-- Functions that the tables' defaults, checks and policies call.

-- The club of the staff login in use, or null.
CREATE FUNCTION staff_club_id() RETURNS uuid LANGUAGE plpgsql STABLE SET search_path = pg_catalog, pg_temp AS $$
BEGIN
    RETURN (SELECT id FROM public.clubs WHERE staff_login = current_user);
END
$$;
--> statement-breakpoint
CREATE FUNCTION is_readable(words text, most integer) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN words ~ '[^ \t\n\r\f\v\u00a0\u2000-\u200a\u202f\u3000\ufeff]' AND char_length(words) <= most;
--> statement-breakpoint
-- A list of at most three {"text": …, "tip": …}.
CREATE FUNCTION are_themes(themes jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE WHEN jsonb_typeof(themes) = 'array' THEN
    jsonb_array_length(themes) <= 3 AND NOT EXISTS (
        SELECT FROM jsonb_array_elements(themes) AS theme, unnest(ARRAY['text', 'tip']) AS part
        WHERE (jsonb_typeof(theme -> part) = 'string' AND is_readable(theme ->> part, 500)) IS NOT TRUE
    )
ELSE false END;
