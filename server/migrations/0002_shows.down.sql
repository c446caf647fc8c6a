ALTER TABLE screens DROP CONSTRAINT screens_stage_id_fkey;
UPDATE screens SET stage_id = NULL;
DROP TABLE action_log, help_requests, emergencies, cues, sets, stages, shows;
