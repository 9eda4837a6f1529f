import { addRecentDisplay, recentDisplaysSlice } from './recentDisplaysSlice';

function addDisplays(displays) {
  return displays
    .map(display => addRecentDisplay(display))
    .reduce(recentDisplaysSlice.reducer, undefined).displays;
}

const ROOM_12 = { displayCode: '111111111', serverUrl: 'https://share.example.org' };
const ROOM_14 = { ...ROOM_12, displayCode: '222222222' };

test('moves a display that is joined again to the top', () => {
  expect(addDisplays([ROOM_12, ROOM_14, ROOM_12])).toEqual([ROOM_12, ROOM_14]);
});

test('lists the same code on another server separately', () => {
  expect(addDisplays([ROOM_12, { ...ROOM_12, serverUrl: 'http://10.0.0.5' }])).toHaveLength(2);
});

test('keeps the 20 newest displays', () => {
  const displays = Array.from({ length: 21 }, (_, index) => ({ displayCode: String(index) }));
  expect(addDisplays(displays)).toEqual(displays.slice(1).reverse());
});
