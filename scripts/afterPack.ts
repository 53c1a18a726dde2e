import { restoreDependencies } from './build/packedManifest';

restoreDependencies();
