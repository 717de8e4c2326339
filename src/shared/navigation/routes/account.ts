import type { Favourite } from '../../api/generated/endpoints.schemas';

/** The kind of action that sign-in interrupts; it selects the explanation that is shown. */
export type SignInReason = 'account' | 'booking' | 'expired' | 'favourite' | 'ticket';

export type AccountRoutes = {
  Account: undefined;
  SignIn: { reason: SignInReason };
  PersonalDetails: undefined;
  Appearance: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;
  Favourites: undefined;
  EditFavourite: { favourite: Favourite };
  DisruptionDetail: { disruptionId: string };
};
