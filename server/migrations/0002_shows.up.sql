CREATE TABLE shows (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
    date date NOT NULL,
    time_zone text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_by uuid NOT NULL REFERENCES members
);
CREATE INDEX shows_org_id_date_index ON shows (org_id, date);

CREATE TABLE stages (
    id uuid PRIMARY KEY,
    show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
    position integer NOT NULL CHECK (position BETWEEN 0 AND 99),
    revision integer NOT NULL DEFAULT 0,
    curfew text CHECK (curfew ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    minimum_changeover_s integer NOT NULL DEFAULT 900 CHECK (minimum_changeover_s BETWEEN 0 AND 14400),
    last_transition_at timestamptz,
    undoable_action json,
    CONSTRAINT stages_unique_position UNIQUE (show_id, position) DEFERRABLE INITIALLY DEFERRED
);

ALTER TABLE screens ADD FOREIGN KEY (stage_id) REFERENCES stages ON DELETE SET NULL;

CREATE TABLE sets (
    id uuid PRIMARY KEY,
    stage_id uuid NOT NULL REFERENCES stages ON DELETE CASCADE,
    artist text NOT NULL CHECK (char_length(artist) BETWEEN 1 AND 120),
    position integer NOT NULL CHECK (position BETWEEN 0 AND 499),
    planned_start timestamptz NOT NULL,
    duration_s integer NOT NULL CHECK (duration_s BETWEEN 60 AND 36000),
    -- `overrun` is derived from time on read.
    state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'running', 'paused', 'done')),
    started_at timestamptz,
    paused_at timestamptz,
    ended_at timestamptz,
    paused_total_s numeric(15, 3) NOT NULL DEFAULT 0 CHECK (paused_total_s >= 0),
    extended_s integer NOT NULL DEFAULT 0 CHECK (extended_s >= 0),
    version integer NOT NULL DEFAULT 1 CHECK (version >= 1),
    CONSTRAINT sets_started_at_matches_state CHECK (state = 'done' OR (state = 'pending') = (started_at IS NULL)),
    CONSTRAINT sets_paused_at_matches_state CHECK ((state = 'paused') = (paused_at IS NOT NULL)),
    -- Deferrable, because one statement renumbers a stage or changes over between two sets.
    CONSTRAINT sets_unique_position UNIQUE (stage_id, position) DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT sets_one_live_per_stage EXCLUDE (stage_id WITH =) WHERE (state IN ('running', 'paused')) DEFERRABLE
);

-- set_id and screen_id have no foreign key: the history outlives a deleted set or an unpaired screen.
CREATE TABLE cues (
    id uuid PRIMARY KEY,
    stage_id uuid NOT NULL REFERENCES stages ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('wrap_up', 'final_song', 'custom', 'flash', 'blackout', 'clear')),
    text text CHECK (char_length(text) BETWEEN 1 AND 120),
    set_id uuid,
    screen_id uuid,
    sent_by uuid NOT NULL REFERENCES members,
    sent_at timestamptz NOT NULL,
    -- True once the cue's screen has moved to another stage.
    is_discarded boolean NOT NULL DEFAULT false,
    CONSTRAINT cues_text_matches_kind CHECK ((kind = 'custom') = (text IS NOT NULL)),
    CONSTRAINT cues_screen_id_matches_kind CHECK (screen_id IS NULL OR kind IN ('flash', 'blackout', 'clear'))
);
CREATE INDEX cues_history_index ON cues (stage_id, sent_at, id);
CREATE INDEX cues_screen_index ON cues (screen_id, sent_at, id) WHERE screen_id IS NOT NULL;

CREATE TABLE emergencies (
    id uuid PRIMARY KEY,
    show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
    stage_id uuid REFERENCES stages ON DELETE CASCADE,
    -- Empty while only the clear has arrived.
    text text NOT NULL CHECK (char_length(text) <= 200),
    active boolean NOT NULL,
    raised_by uuid NOT NULL REFERENCES members,
    raised_at timestamptz NOT NULL,
    cleared_at timestamptz,
    -- Null when the scheduled job cleared it.
    cleared_by uuid REFERENCES members,
    CONSTRAINT emergencies_cleared_at_matches_active CHECK (active = (cleared_at IS NULL)),
    CONSTRAINT emergencies_active_has_text CHECK (NOT active OR text <> '')
);
CREATE INDEX emergencies_history_index ON emergencies (show_id, raised_at, id);
CREATE INDEX emergencies_stage_id_index ON emergencies (stage_id);

-- screen_id has no foreign key: unpairing a screen must not withdraw its request.
CREATE TABLE help_requests (
    id uuid PRIMARY KEY,
    screen_id uuid NOT NULL,
    screen_name text NOT NULL,
    stage_id uuid NOT NULL REFERENCES stages ON DELETE CASCADE,
    artist text,
    reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 120),
    state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'acknowledged', 'resolved')),
    is_delivered boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    handled_by uuid REFERENCES members,
    handled_at timestamptz
);
CREATE INDEX help_requests_screen_id_index ON help_requests (screen_id);
CREATE INDEX help_requests_stage_id_index ON help_requests (stage_id);

-- One row for each action and its final result. stage_id and actor_id (a member or a screen) have
-- no foreign key: the log outlives a removed stage or an unpaired screen.
CREATE TABLE action_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    show_id uuid REFERENCES shows ON DELETE CASCADE,
    stage_id uuid,
    actor_id uuid NOT NULL,
    actor_name text NOT NULL,
    action_id uuid NOT NULL,
    name text NOT NULL,
    -- Not jsonb, which cannot hold the NUL of a rejected text.
    payload json NOT NULL DEFAULT '{}',
    issued_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Null for an applied action.
    error_code text,
    error_message text,
    events json NOT NULL DEFAULT '[]',
    sets_before jsonb NOT NULL DEFAULT '[]',
    sets_after jsonb NOT NULL DEFAULT '[]',
    CONSTRAINT action_log_unique_action UNIQUE (actor_id, action_id)
);
CREATE INDEX action_log_show_id_index ON action_log (show_id, id);
