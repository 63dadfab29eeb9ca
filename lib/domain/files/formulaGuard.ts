// A spreadsheet may start a cell at a semicolon, a tab or a line break inside a note, and skips quotes and
// spaces on its way to a formula. Apostrophes already there are guarded too, so that the guard can be undone.
const CELL_START = String.raw`(^|[;\t\r\n])`;
const FORMULA = String.raw`(?=['" ]*[=+\-@])`;
const UNGUARDED = new RegExp(String.raw`^(?='*[\t\r])|(?<=${CELL_START})${FORMULA}`, 'g');
const GUARDS = new RegExp(String.raw`^'(?='*[\t\r])|(?<=${CELL_START})'${FORMULA}`, 'g');

export const guardFormulas = (note: string) => note.replace(UNGUARDED, "'");

export const removeGuards = (note: string) => note.replace(GUARDS, '');
