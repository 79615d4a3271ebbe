import { findEncyclopediaItems } from './encyclopediaItems';

function listKeys(query, type) {
  return findEncyclopediaItems(query)
    .filter(item => item.type === type)
    .map(item => item.key);
}

it('groups the yaku by han for a blank query', () => {
  expect(listKeys('  ', 'groupHeading')).toEqual(['1han', '2han', '3han', '6han', '13han']);
});

it('lists all 38 yaku for a blank query', () => {
  expect(listKeys('', 'yaku')).toHaveLength(38);
});

it('orders search results by relevance instead of han', () => {
  expect(listKeys('字牌', 'yaku')[0]).toBe('tsuuiisou');
});
