// A zone with an offset and daylight saving time exposes accidental UTC dates.
module.exports = function setTimeZone() {
  process.env.TZ = 'Europe/Tallinn';
};
