import { expect, test } from 'vitest';
import { payTargetOf } from './ways-to-pay';

const VENMO = 'https://venmo.com/Dana-Lee?txn=pay&amount=1238.50&note=Order%20%237';

test.each([
  ['Venmo', '@Dana-Lee', VENMO, true],
  ['My venmo', 'Dana-Lee', VENMO, true],
  ['Pay me', 'https://account.venmo.com/u/Dana-Lee', VENMO, true],
  ['Venmo', 'venmo.com/Dana-Lee/', VENMO, true],
  ['Venmo', 'https://venmo.com/code?user_id=12', 'https://venmo.com/code?user_id=12', false],
  ['Venmo', '202-555-0143', null, false],
  ['PayPal', 'paypal.me/dana', 'https://paypal.me/dana/1238.50USD', true],
  ['PayPal', 'https://www.paypal.com/paypalme/dana?locale.x=en_US', 'https://paypal.me/dana/1238.50USD', true],
  ['PayPal', 'dana@example.com', null, false],
  ['Cash App', '$dana', 'https://cash.app/$dana/1238.50', true],
  ['Zelle', 'dana.lee', null, false],
  ['Square', 'http://pay.example/u/abc', 'https://pay.example/u/abc', false],
  ['Venmo', 'https://venmo.com.example/dana', 'https://venmo.com.example/dana', false],
  ['Venmo', 'javascript:alert(1)//a.b/c', null, false],
])('%s at %s leads to %s', (name, address, url, hasAmount) => {
  expect(payTargetOf({ name, address }, 123_850, 'Order #7')).toMatchObject({ url, hasAmount });
});
