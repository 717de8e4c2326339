import { account } from './account';
import { common } from './common';
import { guidance } from './guidance';
import { live } from './live';
import { map } from './map';
import { mobility } from './mobility';
import { plan } from './plan';
import { ui } from './ui';
import { wallet } from './wallet';

export const en = { account, common, guidance, live, map, mobility, plan, ui, wallet };
