/**
 * The frame runs from -1 to 1 with y up and z towards the viewer. Angles are in radians.
 *
 * @typedef {[x: number, y: number, z: number]} Vector
 * @typedef {[spineX: number, spineY: number, edgeX: number, edgeY: number]} Rib
 * @typedef {Rib[]} Form A flat shape as ribs from its spine to its edge, anticlockwise.
 *
 * @typedef {object} Joint
 * @property {'ears' | 'arms' | 'tail' | 'crest' | 'wings'} name
 * @property {number} side 1 turns anticlockwise and -1 clockwise, so that a pair moves as one.
 * @property {number} x
 * @property {number} y
 *
 * @typedef {object} Puff A form stuffed like a cushion: an ear, a paw, a wing.
 * @property {Form} form
 * @property {string} colour
 * @property {number} z
 * @property {string} [lining] The colour of its middle.
 * @property {Joint} [joint]
 *
 * @typedef {object} Mark A form painted on a ball, measured in radians of its surface.
 * @property {Form} form
 * @property {string} colour
 * @property {[longitude: number, latitude: number]} at
 * @property {number} layer From 1. A higher layer covers a lower one.
 *
 * @typedef {object} Ball A head or a body.
 * @property {Vector} centre
 * @property {Vector} radii
 * @property {number} taper How much narrower the top is than the middle.
 * @property {string} colour
 * @property {Mark[]} marks
 *
 * @typedef {'open' | 'pleading' | 'downcast' | 'shut' | 'smiling'} Eyes
 * @typedef {'resting' | 'laughing' | 'drooling' | 'frowning'} Mouth
 * @typedef {'pat' | 'feed' | 'decline' | 'grow'} ReactionKind
 */

export {};
