export * from './metrics';
export type { ColorRole, TintedRole } from './palette';
export { PaletteScope, usePalette } from './PaletteScope';
export * from './textStyles';
