/** A viewfinder's own colours, which read over any picture and in any theme. */
export const LENS = { dark: '#0B0912', glass: '#0B0912B8', ink: '#FFFFFF', rim: '#FFFFFF3D' };

/** An instant print is white in any theme. */
export const PRINT = { paper: '#FFFDF8', ink: '#17141F', pencil: '#625D6E', edge: '#17141F2E' };
