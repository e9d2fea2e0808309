/** The paper around a clip is flooded in JavaScript, at this size at most. */
export const MAX_FLOOD_SIDE = 1024;
