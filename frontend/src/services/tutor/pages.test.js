import { flattenPages, upsertItems } from './pages';

const DATA = {
  pages: [{ items: [{ id: 'b' }] }, { items: [{ id: 'a' }] }],
  pageParams: [null, 'b'],
};

describe('upsertItems', () => {
  it('prepends a new item', () => {
    const items = flattenPages(upsertItems(DATA, [{ id: 'c' }]));

    expect(items).toEqual([{ id: 'c' }, { id: 'b' }, { id: 'a' }]);
  });

  it('replaces an existing item at its index', () => {
    const items = flattenPages(upsertItems(DATA, [{ id: 'a', text: 'Changed' }]));

    expect(items).toEqual([{ id: 'b' }, { id: 'a', text: 'Changed' }]);
  });

  it('creates the first page when nothing is cached', () => {
    expect(flattenPages(upsertItems(undefined, [{ id: 'a' }]))).toEqual([{ id: 'a' }]);
  });
});
