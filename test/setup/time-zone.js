// A zone with an offset and daylight saving exposes code that confuses local time with UTC.
module.exports = () => {
  process.env.TZ = 'Europe/Rome';
};
