/** Receives the errors that the database recovers from. operation contains no stored value. */
export type ErrorListener = (operation: string, error: unknown) => void;
