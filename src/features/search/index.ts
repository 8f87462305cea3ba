export { FileSearchScreen } from './FileSearchScreen';
