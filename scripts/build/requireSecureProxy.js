/** A phone has no origin to fall back on, and PNRs must not travel in the clear. */
function requireSecureProxy() {
  const url = URL.parse(process.env.PROXY_URL ?? '');
  if (url?.protocol !== 'https:') {
    throw new Error('A phone release needs PROXY_URL set to the https address of your proxy.');
  }
}

module.exports = { requireSecureProxy };
