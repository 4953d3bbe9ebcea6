import { type Write, withRefusal, withWrite, withoutRefused } from './write';

const write = (clientId: string, action: string, changes = {}, state = {}) =>
  ({ type: 'memory', clientId, action, memory: { clientId: 'added' }, changes, ...state }) as Write;
const add = write('added', 'add', { title: 'Porto', photoId: 'queued/one' });
const edit = write('edit', 'edit', { photoId: null });
const remove = write('remove', 'remove');
const tried = (each: Write, refusal?: string) => ({ ...each, tried: true, refusal });

test.each([
  [
    'an edit joins an add that has not left',
    [add],
    edit,
    [{ clientId: 'added', changes: { title: 'Porto', photoId: null } }],
  ],
  ['an edit follows an add that may have arrived', [tried(add)], edit, [add, edit]],
  ['an edit queues a refused add again', [tried(add, 'No')], edit, [{ clientId: 'added', refusal: undefined }]],
  ['a removal cancels an add that has not left', [add], remove, []],
  ['a removal replaces edits, but follows an add that may have arrived', [tried(add), edit], remove, [add, remove]],
  ["another tab's late edit does not undo a removal", [remove], edit, [remove]],
])('%s', (_title, before, added, after) => {
  expect(withWrite(before, added)).toMatchObject(after);
});

test('discarding a refused add discards its edits, and only what is refused can be discarded', () => {
  expect(withoutRefused([tried(add, 'No'), edit], 'added')).toEqual([]);
  expect(withoutRefused([add, edit], 'added')).toEqual([add, edit]);
});

test.each([
  ['with nothing behind it stays, marked', [tried(edit)], 'edit', [{ clientId: 'edit', refusal: 'No' }]],
  ['gives way to the removal behind it', [tried(edit), remove], 'edit', [remove]],
  [
    'is tried again with the edit behind it',
    [tried(add), edit],
    'added',
    [{ changes: { title: 'Porto', photoId: null }, refusal: undefined }],
  ],
  ['of a memory since deleted leaves nothing', [tried(add), remove], 'added', []],
])('a refused write %s', (_title, before, clientId, after) => {
  expect(withRefusal(before, clientId, 'No')).toMatchObject(after);
});
