import { accountArea } from './account';
import { guidanceArea } from './guidance';
import { liveArea } from './live';
import { mobilityArea } from './mobility';
import { planArea } from './plan';
import { walletArea } from './wallet';

export const areas = [planArea, liveArea, accountArea, walletArea, mobilityArea, guidanceArea];

export const screens = areas.flatMap((area) => area.screens);
