import { expect, test } from 'vitest';
import { inOrderOf } from '../../src/ui/traffic/in-order-of';

test('rows keep their places, gone ones leave no gap, and new ones join at the end', () => {
  expect(inOrderOf([...'abc'], [...'ecda'], (key) => key)).toEqual([...'aced']);
});
