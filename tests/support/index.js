export { getRelativeDate } from '../../dev/backend/rows';
export * from './actions';
export * from './backend';
export * from './phone';
