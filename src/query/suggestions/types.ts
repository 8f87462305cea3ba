export interface Suggestion {
  /** A `date` suggestion has to pass through `completeDateSuggestion` before it is applied. */
  type: 'prefix' | 'value' | 'directory' | 'symbol' | 'date';
  /** Unique within one list. */
  label: string;
  /** Replaces the query text from `start` inclusive to `end` exclusive. */
  replacement: string;
  start: number;
  end: number;
}

/** What suggestions know about the index. Both functions run on a keystroke. */
export interface IndexCompletions {
  /** Most frequent first. */
  getCommonExtensions(): readonly string[];
  /** Returns the names of the directories that complete the last segment of `pathFragment`. */
  completeDirectory(pathFragment: string): readonly string[];
}

export interface SuggestionRequest extends IndexCompletions {
  text: string;
  cursor: number;
  now: number;
}
