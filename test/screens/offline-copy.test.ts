import { MAX_COPY_LENGTH, serializeOfflineCopy } from '@/utils/offlineCopy';

function buildQuery(name, offlineCopy, dataUpdatedAt, data) {
  return { queryKey: [name], meta: { offlineCopy }, state: { data, dataUpdatedAt } };
}

function listStoredQueries(queries) {
  return JSON.parse(serializeOfflineCopy({ clientState: { queries } })).clientState.queries;
}

test('the oldest optional queries are dropped when the copy is full', () => {
  const data = { text: 'x'.repeat(MAX_COPY_LENGTH * 0.4) };
  const queries = [
    buildQuery('old', 'optional', 2, data),
    buildQuery('new', 'optional', 3, data),
    buildQuery('month', 'required', 1, data),
  ];

  expect(listStoredQueries(queries).map((query) => query.queryKey[0])).toEqual(['month', 'new']);
});

test('only the first three pages of a list are stored', () => {
  const data = { pages: [1, 2, 3, 4], pageParams: ['a', 'b', 'c', 'd'] };

  expect(listStoredQueries([buildQuery('list', 'required', 1, data)])[0].state.data).toEqual({
    pages: [1, 2, 3],
    pageParams: ['a', 'b', 'c'],
  });
});
