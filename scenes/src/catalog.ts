export { occasions } from '../dist/occasions';
export type * from './catalogTypes';
export * from './format';
