/** Ends a message about a failure that the lifter cannot fix. */
export const ERROR_LOG_ADVICE = 'If it happens again, share the error log from Settings.';
