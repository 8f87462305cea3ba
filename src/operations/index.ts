export { createCsvReader } from './csv';
