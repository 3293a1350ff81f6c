// Where the figure stands. Gestures and buttons change it here, and both renderers only show it.

/**
 * @typedef {object} Placement
 * @property {number} x From -1 at the left to 1 at the right.
 * @property {number} y From -1, nearest and lowest, to 1, furthest and highest.
 * @property {number} scale 1 is the standard height.
 * @property {number} turn Radians anticlockwise from above. At 0 it faces the fan.
 *
 * @typedef {{min: [number, number, number], max: [number, number, number]}} Bounds
 */

export {};
