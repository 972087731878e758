import { getJanuaryTime, NOW } from '../../../testing';
import { buildLab } from '../../../testing/labs';
import { MAX_PREFETCHED_LAB_COUNT, selectLabsToPrefetch } from './briefingPrefetch';

it('orders labs from today on, then undated ones, then the most recently overdue', () => {
  const labs = [
    buildLab({ id: 'last week', dueAt: getJanuaryTime(6) }),
    buildLab({ id: 'yesterday', dueAt: getJanuaryTime(12) }),
    buildLab({ id: 'an hour ago', dueAt: getJanuaryTime(13, 8, 41) }),
    buildLab({ id: 'tomorrow', dueAt: getJanuaryTime(14) }),
    buildLab({ id: 'undated', dueAt: null }),
  ];

  const ids = selectLabsToPrefetch(labs, NOW).map((lab) => lab.id);

  expect(ids).toEqual(['an hour ago', 'tomorrow', 'undated', 'yesterday', 'last week']);
});

it.each([{ completedAt: getJanuaryTime(12) }, { briefingItemCount: 0 }])(
  'omits a lab with %j',
  (fields) => {
    expect(selectLabsToPrefetch([buildLab(fields)], NOW)).toEqual([]);
  },
);

it('limits the number of labs', () => {
  const labs = Array.from({ length: 500 }, () => buildLab());

  expect(selectLabsToPrefetch(labs, NOW)).toHaveLength(MAX_PREFETCHED_LAB_COUNT);
});
