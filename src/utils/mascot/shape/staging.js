/** The height at which the mascot stands. */
export const GROUND = -0.74;

/** An ellipse by its half-axes, which fades out from `core` of the way to its edge. */
export const SHADOW = { colour: '#1d1033', opacity: 0.3, core: 0.45, width: 0.56, height: 0.1 };

/** Points from the mascot towards the light. */
export const LIGHT = /** @type {const} */ ([-0.36, 0.54, 0.76]);
