// Preloaded into a test's server, to run it CLOCK_SHIFT_MS away from the real time.
const realNow = Date.now;
const shift = Number(process.env.CLOCK_SHIFT_MS);
Date.now = () => realNow() + shift;
