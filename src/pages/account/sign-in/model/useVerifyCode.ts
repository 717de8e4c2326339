import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { usePreferencesStore } from '@/entities/preferences';
import { createAccessToken, getGetAccountQueryKey } from '@/shared/api';
import { saveSession, useClearAccountData, useSessionStore } from '@/shared/auth';
import { useDeviceServices, type DeviceServices } from '@/shared/device';
import { getLanguage } from '@/shared/i18n';

const DEVICE_ID_KEY = 'vialo.deviceId';
const HAS_DEVICE_ID_KEY = 'vialo.hasDeviceId';

// The ID entitles a phone to the ticket seeds, so it is stored as securely as they are.
async function getOrCreateDeviceId({ crypto, secureStorage }: DeviceServices): Promise<string> {
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  // The iOS keychain outlives an uninstall and pending validations do not, so a reinstall is a new device.
  if (storedId && (await AsyncStorage.getItem(HAS_DEVICE_ID_KEY))) return storedId;
  const deviceId = crypto.createUuid();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  await AsyncStorage.setItem(HAS_DEVICE_ID_KEY, 'true');
  return deviceId;
}

/** Exchanges the emailed code for a session. A new account takes the guest's preferences. */
export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const deviceServices = useDeviceServices();
  const queryClient = useQueryClient();
  const clearAccountData = useClearAccountData();

  return useMutation({
    async mutationFn(code) {
      const { token, user } = await createAccessToken({
        email,
        code,
        deviceId: await getOrCreateDeviceId(deviceServices),
        language: getLanguage(),
        preferences: usePreferencesStore.getState().preferences,
      });
      if (useSessionStore.getState().accountId !== user.id) await clearAccountData();
      queryClient.setQueryData(getGetAccountQueryKey(), user);
      await saveSession(deviceServices.secureStorage, { accountId: user.id, token });
      void queryClient.invalidateQueries();
    },
  });
}
