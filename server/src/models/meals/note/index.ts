export { applyNote } from './applyNote';
export { parseNote, type Note } from './parseNote';
