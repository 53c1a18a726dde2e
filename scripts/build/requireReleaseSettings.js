function requireReleaseSettings() {
  // A phone has no origin to fall back on, and PNRs must not travel in the clear.
  if (URL.parse(process.env.PROXY_URL ?? '')?.protocol !== 'https:') {
    throw new Error('A phone release needs PROXY_URL set to the https address of your proxy.');
  }
  // The feed that a local start downloads states no licence, so it is never published by default.
  if (!process.env.TIMETABLE_SOURCE?.trim()) {
    throw new Error(
      'A release needs TIMETABLE_SOURCE set to a timetable that you may publish, or to "none". See docs/timetable.md.',
    );
  }
}

module.exports = { requireReleaseSettings };
