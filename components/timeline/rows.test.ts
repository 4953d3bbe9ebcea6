import { rowsOf } from './rows';

/** Newest first: t a tap, r a refused one, m a message, and | the start of the day before. */
function entriesOf(letters: string) {
  let at = Date.parse('2027-03-10T22:00:00Z');
  return [...letters].flatMap((letter, index) => {
    at -= letter === '|' ? 86_400_000 : 1000;
    const pending = letter === 'r' ? { state: 'refused' } : undefined;
    const type = letter === 'm' ? 'message' : 'tap';
    return letter === '|' ? [] : [{ key: `e${index}`, type, at: new Date(at).toISOString(), pending }];
  });
}

function drawn(letters: string, layout = {}) {
  return rowsOf(entriesOf(letters), {
    timeZone: 'UTC',
    openTaps: new Set(),
    hasNewer: false,
    hasOlder: false,
    ...layout,
  })
    .map((row) => (row.kind === 'run' ? `run${row.taps.length}${row.cut ? '+' : ''}` : row.kind))
    .join(' ');
}

test.each([
  ['tttt', 'day entry entry entry entry'],
  ['ttttt', 'day run5'],
  ['ttmtttttm', 'day entry entry entry run5 entry'],
  ['ttttt|tttttt', 'day run5 day run6'],
  ['ttrtt', 'day entry entry entry entry entry'],
  ['mmmmm', 'day entry entry entry entry entry'],
])('%s is drawn as %s', (letters, rows) => expect(drawn(letters)).toBe(rows));

test('a run at an edge of what is loaded claims no exact count', () => {
  expect(drawn('tttttmtttttmttttt', { hasNewer: true, hasOlder: true })).toBe('day run5+ entry run5 entry run5+ older');
});

test('a run of thousands is one row, and once open stays so as it grows at either end', () => {
  expect(drawn('t'.repeat(5000))).toBe('day run5000');
  expect(drawn('t'.repeat(5000), { openTaps: new Set(['e2500']) })).toBe(`day run5000${' entry'.repeat(5000)}`);
});
