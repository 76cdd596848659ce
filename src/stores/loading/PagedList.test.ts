import { PagedList } from './PagedList';

async function loadFirstPage() {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: [{ id: '3' }, { id: '2' }], hasMore: true })
    .mockResolvedValueOnce({ items: [{ id: '1' }], hasMore: false });
  const list = new PagedList(fetchPage);
  await list.loadNextPage();
  return { fetchPage, list };
}

test('requests the second page with the last id of the first', async () => {
  const { fetchPage, list } = await loadFirstPage();

  await list.loadNextPage();

  expect(fetchPage).toHaveBeenLastCalledWith('2');
});

test('appends the second page to the first', async () => {
  const { list } = await loadFirstPage();

  await list.loadNextPage();

  expect(list.items).toEqual([{ id: '3' }, { id: '2' }, { id: '1' }]);
});
