// In floor units, which are about centimetres. Screens scale them, so one map fits any screen.
export const ROOM = { width: 3200, height: 2400 };
export const TABLE_SIZE = { min: 40, max: 1000 };
export const GRID = 20;
export const AISLE = 60;
export const CHAIR = { width: 32, depth: 11, gap: 5 };

// In screen pixels, so that they feel the same at any zoom.
export const TOUCH_TARGET = 44;
export const SNAP_DISTANCE = 8;
export const TAP_SLOP = 8;

export const ROTATION_STEP = 15;
export const ZOOM = { min: 0.1, max: 3, largestFit: 1.15, emptyRoom: 0.85 };
