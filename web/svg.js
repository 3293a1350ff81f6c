// Stands in for react-native-svg in a browser. The drawings use only standard SVG, which a browser
// takes as it is, and the library's own browser build makes a class component of every shape.
export const Svg = 'svg';
export const Circle = 'circle';
export const Defs = 'defs';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const LinearGradient = 'linearGradient';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const RadialGradient = 'radialGradient';
export const Rect = 'rect';
export const Stop = 'stop';

export default Svg;
