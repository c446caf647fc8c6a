CREATE TABLE organizations (
    id   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120)
);

CREATE TABLE members (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id       uuid NOT NULL REFERENCES organizations,
    email        text NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 120),
    invited_at   timestamptz NOT NULL DEFAULT now(),
    active       boolean NOT NULL DEFAULT true
);
CREATE INDEX ON members (org_id);

-- One row a member, so that a new code replaces the old one.
CREATE TABLE sign_in_codes (
    member_id           uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    code_hash           bytea NOT NULL,
    expires_at          timestamptz NOT NULL,
    wrong_attempt_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id  uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    revoked_at timestamptz
);
CREATE INDEX ON sessions (member_id);

-- Fixed-window counters that all server processes share.
CREATE TABLE rate_limits (
    key        text PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A row is created with its pair code. It outlives unpairing until the spent
-- code is deleted.
CREATE TABLE screens (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id          uuid NOT NULL REFERENCES organizations,
    stage_id        uuid,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
    role            text NOT NULL CHECK (role IN ('monitor', 'board')),
    pair_code       text UNIQUE CHECK (pair_code ~ '^[0-9]{6}$'),
    code_expires_at timestamptz,
    paired_at       timestamptz,
    unpaired_at     timestamptz,
    last_seen       timestamptz NOT NULL DEFAULT now(),
    link            text NOT NULL DEFAULT 'offline' CHECK (link IN ('internet', 'local', 'offline')),
    -- Reports are only stored and forwarded, so json avoids two conversions.
    showing         json,
    -- gen_random_uuid is the only cryptographic random source that needs no extension.
    link_key        text NOT NULL
        DEFAULT encode(sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())), 'hex'),
    CHECK (pair_code IS NULL OR code_expires_at IS NOT NULL)
);
CREATE INDEX ON screens (org_id);
CREATE INDEX ON screens (stage_id);

CREATE VIEW paired_screens AS
    SELECT * FROM screens WHERE paired_at IS NOT NULL AND unpaired_at IS NULL;
