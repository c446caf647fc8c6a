DROP INDEX action_log_activity_index;
DROP TABLE imports;
