import { isDoubleTap, type Press } from './doubleTap';

const FIRST_PRESS: Press = { controlId: 'first', timeMs: 1000, x: 100, y: 400 };

it('detects a quick second press of the same control', () => {
  expect(isDoubleTap(FIRST_PRESS, { controlId: 'first', timeMs: 1299 })).toBe(true);
});

it('detects a quick press of another control at the same position', () => {
  expect(isDoubleTap(FIRST_PRESS, { controlId: 'other', timeMs: 1150, x: 108, y: 395 })).toBe(true);
});

it('accepts a quick press of another control elsewhere', () => {
  expect(isDoubleTap(FIRST_PRESS, { controlId: 'other', timeMs: 1150, x: 100, y: 700 })).toBe(
    false,
  );
});

it('accepts a quick activation of another control that has no position', () => {
  expect(isDoubleTap(FIRST_PRESS, { controlId: 'other', timeMs: 1150 })).toBe(false);
});

it('accepts a second press after 300 ms', () => {
  expect(isDoubleTap(FIRST_PRESS, { ...FIRST_PRESS, timeMs: 1300 })).toBe(false);
});
