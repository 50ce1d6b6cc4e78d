import { expect, test } from 'vitest';
import { MAX_QTY } from '../limits';
import { paceDays, suggestMinimum, typicalDeliveryDays, weeksOfCover } from './cover';

const pace = { soldUnits: 24, days: 84, deliveryDays: 7 };

test('sales are measured over two to twelve weeks', () => {
  expect([0, 30.2, 400].map(paceDays)).toEqual([14, 31, 84]);
});

test('one late parcel does not move the delivery time, and a week stands in for none', () => {
  expect(typicalDeliveryDays([40, 4.2, 5.4])).toBe(5);
  expect(typicalDeliveryDays([0.01])).toBe(1);
  expect(typicalDeliveryDays([])).toBe(7);
});

test('cover is the free units over the weekly sales', () => {
  expect(weeksOfCover(5, pace)).toBe(2.5);
  expect(weeksOfCover(0, pace)).toBe(0);
  expect(weeksOfCover(5, { ...pace, soldUnits: 0 })).toBeNull();
});

test('two a week, with a week between orders and a week to deliver, calls for 4 and 2 spare', () => {
  expect(suggestMinimum(pace)).toEqual({ minQty: 6, coverDays: 14, expectedUnits: 4, spareUnits: 2 });
});

test('a slow seller keeps one, an item that does not sell gets no advice, and advice is a valid minimum', () => {
  expect(suggestMinimum({ ...pace, soldUnits: 1 })?.minQty).toBe(1);
  expect(suggestMinimum({ ...pace, soldUnits: 0 })).toBeNull();
  expect(suggestMinimum({ ...pace, soldUnits: 50 * MAX_QTY })?.minQty).toBe(MAX_QTY);
});
