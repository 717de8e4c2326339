import { registerPushDevice } from '@/shared/api';
import type { PushToken } from '@/shared/device';
import { getLanguage } from '@/shared/i18n';

export async function uploadPushToken(token: PushToken): Promise<void> {
  await registerPushDevice({ ...token, language: getLanguage() }, { opensSignIn: false });
}
