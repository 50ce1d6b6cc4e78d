// Preloaded into a test's server, to run it CLOCK_SHIFT_MS away from the real time.
import { ServerResponse } from 'node:http';

const realNow = Date.now;
const shift = Number(process.env.CLOCK_SHIFT_MS);
Date.now = () => realNow() + shift;

// The app sets its clock by the Date header, which Node fills in from the real time.
const { writeHead } = ServerResponse.prototype;
ServerResponse.prototype.writeHead = function (...args) {
  this.setHeader('Date', new Date(Date.now()).toUTCString());
  return writeHead.apply(this, args);
};
