import type { Services } from '../services';
import type { ScreenServices } from '../ui/screenServices';

/** All that an entry point hands in. */
export type AppServices = Services & ScreenServices;
