-- A preview's plan. The uploaded file, named by id, is in the UPLOAD_DIRECTORY of the process that received it.
CREATE TABLE imports (
    id uuid PRIMARY KEY,
    show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
    -- Null for pasted rows.
    file_name text,
    plan json NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    applied_at timestamptz
);
CREATE INDEX imports_show_id_index ON imports (show_id);

CREATE INDEX action_log_activity_index ON action_log (show_id, issued_at) WHERE error_code IS NULL;
