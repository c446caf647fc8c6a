DROP VIEW paired_screens;
DROP TABLE screens, rate_limits, sessions, sign_in_codes, members, organizations;
