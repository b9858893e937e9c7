const KIB = 1024;
const MIB = 1024 * KIB;

export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 47_810;

export const MAX_HELLO_HEADER_BYTES = 4 * KIB;
export const MAX_HEADER_BYTES = MIB;
export const MAX_PENDING_OFFER_BYTES = 64 * MIB;
export const MAX_OFFER_ITEMS = 100_000;
export const MAX_TEXT_BYTES = 64 * KIB;

export const MIN_CHUNK_SIZE = 64 * KIB;
export const DEFAULT_CHUNK_SIZE = 4 * MIB;
export const MAX_CHUNK_SIZE = 16 * MIB;
export const MAX_ITEM_CHUNKS = 262_144;

export const MAX_PATH_BYTES = 4_096;
export const MAX_PATH_SEGMENTS = 64;

export const MAX_UNACCEPTED_CONNECTIONS = 64;
export const MAX_UNACCEPTED_CONNECTIONS_PER_ORIGIN = 8;
export const MAX_PENDING_PROMPTS = 5;

export const MAX_UNACKNOWLEDGED_BYTES = 16 * MIB;
export const MAX_ITEMS_AWAITING_RESULT = 1_024;
export const MAX_OPEN_FILES = 64;
