import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/entrypoint/App';
import { initCrashReporting } from '@/app/entrypoint/crashReporting';
import { nativeDeviceServices } from '@/app/device/nativeDeviceServices';
import { pushGateway } from '@/app/device/pushGateway';
import { buildConfig } from '@/shared/config';

const { apiUrl, sentryDsn } = buildConfig;

initCrashReporting(sentryDsn);

if (!apiUrl) throw new Error('API_URL was not set when this app was built');

const deviceServices = { ...nativeDeviceServices, push: pushGateway };

registerRootComponent(() => createElement(App, { apiUrl, deviceServices }));
