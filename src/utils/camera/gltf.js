// What keeps a model from being shown, judged by its glTF description.

/** @typedef {{uri?: string}} Resource */

/** @param {{buffers?: Resource[], images?: Resource[]}} gltf A renderer would fetch them from anywhere. */
export const needsOtherFiles = ({ buffers = [], images = [] }) =>
  [...buffers, ...images].some(({ uri }) => uri !== undefined && !uri.startsWith('data:'));

/** @param {{extensionsRequired?: string[]}} gltf Viro has no decoder for these. */
export const isCompressed = ({ extensionsRequired = [] }) =>
  /draco|meshopt|quantization|basisu/.test(String(extensionsRequired));
