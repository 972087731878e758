import { groupConversations, mergeOutboxConversations } from './conversationGroups';

const WEDNESDAY = new Date('2027-01-13T09:41');

describe('groupConversations', () => {
  it.each([
    ['2027-01-14T00:01', 'today'],
    ['2027-01-13T00:00', 'today'],
    ['2027-01-12T23:59', 'yesterday'],
    ['2027-01-11T00:00', 'thisWeek'],
    ['2027-01-10T23:59', 'lastWeek'],
    ['2027-01-03T23:59', 'older'],
  ])('puts %s in the group %s', (updatedAt, expectedKey) => {
    const groups = groupConversations([{ updatedAt }], WEDNESDAY);

    expect(groups.find(({ data }) => data.length > 0).key).toBe(expectedKey);
  });
});

describe('mergeOutboxConversations', () => {
  it('moves a listed conversation with a pending question to the top', () => {
    const conversations = [
      { id: 'newer', updatedAt: '2027-01-12T10:00:00Z' },
      { id: 'older', updatedAt: '2027-01-11T10:00:00Z' },
    ];
    const question = { conversation: { id: 'older' }, createdAt: '2027-01-13T10:00:00Z' };

    expect(mergeOutboxConversations(conversations, [question])).toMatchObject([
      { id: 'older', outboxStatus: 'sending' },
      { id: 'newer' },
    ]);
  });
});
