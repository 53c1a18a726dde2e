import { bundleProxy } from './bundleProxy';

const OUTFILE = 'build/proxy/seeti-proxy.cjs';

void bundleProxy(OUTFILE).then(() => console.log(`Built ${OUTFILE}. Run it anywhere with Node.`));
