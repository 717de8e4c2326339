import { AccountPage } from '@/pages/account/account';
import { AppearancePage } from '@/pages/account/appearance';
import { DataCreditsPage } from '@/pages/account/data-credits';
import { DeleteAccountPage } from '@/pages/account/delete-account';
import { DisruptionDetailPage } from '@/pages/account/disruption-detail';
import { EditFavouritePage } from '@/pages/account/edit-favourite';
import { FavouriteListPage } from '@/pages/account/favourite-list';
import { PersonalDetailsPage } from '@/pages/account/personal-details';
import { SignInPage } from '@/pages/account/sign-in';
import { useSignOutHandler } from '@/shared/auth';
import { useDeviceServices } from '@/shared/device';

import { useLanguageSync } from '../sync/useLanguageSync';
import { usePreferencesSync } from '../sync/usePreferencesSync';
import { usePushRegistration } from '../sync/usePushRegistration';
import type { AppArea } from './appArea';

function AccountEffects(): null {
  const { fileSharing } = useDeviceServices();
  useLanguageSync();
  usePreferencesSync();
  usePushRegistration();
  useSignOutHandler({ clear: fileSharing.deleteSharedFiles });
  return null;
}

export const accountArea: AppArea = {
  screens: [
    { name: 'Account', component: AccountPage },
    { name: 'SignIn', component: SignInPage },
    { name: 'PersonalDetails', component: PersonalDetailsPage },
    { name: 'Appearance', component: AppearancePage, hasTabBar: true },
    { name: 'DataCredits', component: DataCreditsPage, hasTabBar: true },
    { name: 'DeleteAccount', component: DeleteAccountPage },
    { name: 'Favourites', component: FavouriteListPage, hasTabBar: true, path: 'favourites' },
    { name: 'EditFavourite', component: EditFavouritePage },
    {
      name: 'DisruptionDetail',
      component: DisruptionDetailPage,
      hasTabBar: true,
      path: 'disruptions/:disruptionId',
    },
  ],
  Effects: AccountEffects,
  openPush({ disruptionId }, navigation) {
    if (typeof disruptionId === 'string') navigation.navigate('DisruptionDetail', { disruptionId });
  },
};
