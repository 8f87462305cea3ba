/**
 * Starts the name of a copy that is still being written. It is not `.pending-`, because Android's
 * MediaProvider reads `.pending-<digits>-<name>` as a file of its own with an expiry time.
 */
export const TEMPORARY_NAME_PREFIX = '.filespot-partial-';
