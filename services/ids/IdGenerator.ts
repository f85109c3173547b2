export interface IdGenerator {
  /** Returns a lower-case UUID of version 7. Such ids sort by time, so an insert appends to the indexes on them. */
  createId: () => string;
}
