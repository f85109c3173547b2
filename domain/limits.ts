/** ₹10 crore. */
export const MAX_AMOUNT_PAISE = 10_000_000_000;
export const MAX_QUANTITY = 10_000;
export const MAX_DECIMAL_PLACES = 3;
export const MAX_DURATION_MINUTES = MAX_QUANTITY * 60;
export const MAX_HOUR_METER = 999_999;
export const MAX_HORSEPOWER = 1_000;
export const MAX_MAINTENANCE_INTERVAL = 100_000;
export const MAX_BIGHA_SQUARE_FEET = 100_000;
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2_000;
/** Milestones per contract, and expense or collection lines per settlement. */
export const MAX_LINE_COUNT = 50;
/** The longer side of a stored or scanned photo; small print on a bill stays legible. */
export const MAX_PHOTO_SIDE_PIXELS = 1_600;
