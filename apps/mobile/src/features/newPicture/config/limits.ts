export const MAX_SENTENCE_LENGTH = 300;
export const MAX_LOOP_COUNT = 8;
export const MAX_LOOP_NAME_LENGTH = 40;
export const GENERATE_COST = 1;
