/**
 * Names the `performance.measure` entries for copying a whole sql.js database to or from IndexedDB.
 * A phone reads and writes single pages, so the preview benchmark reports this time separately.
 */
export const STAND_IN_MEASURE_NAME = 'sql.js file copy';
