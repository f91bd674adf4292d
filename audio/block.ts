/** Both engines render this many frames at a time, and each pass round a cycle takes as long. */
export const BLOCK_FRAMES = 128;
